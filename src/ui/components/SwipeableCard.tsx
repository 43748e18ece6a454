import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MenuItem } from './MenuSheet';
import type { SongRowProps } from './SongRow';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { CardActionButtons } from './CardActionButtons';

// The swipe excludes the drag handle: a drag whose touch the swipe cancels gets no end event.
const HIT_SLOP = { right: -MIN_TARGET_SIZE };

/** Shared by the cards of one list, so that opening a card closes the previous one. */
export type OpenCardRef = RefObject<SwipeableMethods | null>;

type SwipedRowProps = Pick<
  SongRowProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction' | 'style'
>;

interface SwipeableCardProps {
  /** Each is also an accessibility action of that `name`. */
  actions: (MenuItem & { name: string })[];
  openCardRef: OpenCardRef;
  renderRow: (rowProps: SwipedRowProps) => ReactNode;
}

/** The swipe that reveals the actions ends in a press of the card. */
function ignorePress(): void {}

export function SwipeableCard({ actions, openCardRef, renderRow }: SwipeableCardProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function revealActions(): void {
    if (openCardRef.current !== swipeableRef.current) {
      openCardRef.current?.close();
    }
    openCardRef.current = swipeableRef.current;
    setIsRevealed(true);
  }

  const closingActions = actions.map(action => ({
    ...action,
    onPress: () => {
      swipeableRef.current?.close();
      action.onPress();
    },
  }));

  return (
    <Swipeable
      ref={swipeableRef}
      hitSlop={HIT_SLOP}
      overshootRight={false}
      rightThreshold={MIN_TARGET_SIZE}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, translation) => (
        <CardActionButtons
          actions={closingActions}
          translation={translation}
          isRevealed={isRevealed}
        />
      )}
      containerStyle={styles.container}
    >
      {renderRow({
        accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
        onAccessibilityAction: ({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
        ...(isRevealed && {
          onPress: ignorePress,
          onLongPress: ignorePress,
          style: styles.joinedCard,
        }),
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  joinedCard: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
