import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MenuItem } from '../components/MenuSheet';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { CardActionButtons } from './CardActionButtons';

// The swipe excludes the drag handle: a drag whose touch the swipe cancels gets no end event.
const HIT_SLOP = { right: -MIN_TARGET_SIZE };

/** Shared by the cards of one list, so that opening a card closes the previous one. */
export type OpenCardRef = RefObject<SwipeableMethods | null>;

interface SwipeableCardProps {
  actions: MenuItem[];
  openCardRef: OpenCardRef;
  /** `cardStyle` joins the card to the actions while they are revealed. */
  renderCard: (cardStyle: StyleProp<ViewStyle>, isRevealed: boolean) => ReactNode;
}

export function SwipeableCard({ actions, openCardRef, renderCard }: SwipeableCardProps): ReactNode {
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
      {renderCard(isRevealed && styles.joinedCard, isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  joinedCard: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
