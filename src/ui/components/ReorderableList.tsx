import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { FadingEdges } from './FadingEdges';
import { IconButton } from './IconButton';
import { useScrollContentStyle } from './use-scroll-content-style';
import { colors, shadows } from '../theme/colors';
import { radii, ROW_GAP } from '../theme/metrics';
import { useDragController } from './use-drag-controller';

// Without a vertical threshold the list's pan gesture would capture the rows' horizontal swipes.
const DRAG_ACTIVATION_DISTANCE = 10;
const DROP_SPRING = { mass: 0.2, damping: 18, stiffness: 400, energyThreshold: 1e-4 };
const DISABLED_AUTOSCROLL_THRESHOLD = -1;
const RENDERED_VIEWPORT_COUNT = 7;

export interface ReorderableListHandle {
  /** Scrolls to the last row, and follows it as more rows render, until the user touches the list. */
  revealEnd: () => void;
}

interface ReorderableListProps<Item> {
  ref?: Ref<ReorderableListHandle>;
  items: Item[];
  /** The list scrolls to its top when this changes. */
  contentKey?: string;
  /** Names the item in its drag handle's accessibility label. */
  getItemName: (item: Item) => string;
  /** A row re-renders only when its item or one of the three callbacks changes. */
  renderRow: (item: Item, dragHandle: ReactNode) => ReactNode;
  onReorder: (itemId: string, targetIndex: number) => void;
  header?: ReactElement | null;
  /** Fills the height that the rows leave free. */
  footer?: ReactElement | null;
}

export function ReorderableList<Item extends { id: string }>({
  ref,
  items,
  contentKey,
  getItemName,
  renderRow,
  onReorder,
  header,
  footer,
}: ReorderableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<FlatList<Item>>(null);
  const dragController = useDragController(listRef);
  const isFollowingEnd = useRef(false);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);

  useImperativeHandle(ref, () => ({
    revealEnd: () => {
      isFollowingEnd.current = true;
      listRef.current?.scrollToEnd();
    },
  }));

  function followEnd(_width: number, contentHeight: number): void {
    if (isFollowingEnd.current) {
      listRef.current?.scrollToOffset({ offset: contentHeight });
    }
  }

  const renderItem = useCallback(
    ({ item, drag, isActive, getIndex }: RenderItemParams<Item>) => {
      const dragHandle = (
        <IconButton
          testID="drag-handle"
          icon={GripVertical}
          label={t('favorites.reorder', { name: getItemName(item) })}
          color={isActive ? 'primary' : 'textSecondary'}
          onPressIn={drag}
          accessibilityActions={[
            { name: 'moveUp', label: t('favorites.moveUp') },
            { name: 'moveDown', label: t('favorites.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onReorder(item.id, (getIndex() ?? 0) + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
          }
        />
      );
      return (
        <ScaleDecorator activeScale={1.03}>
          <View style={[styles.row, isActive && styles.draggedRow]}>
            {renderRow(item, dragHandle)}
          </View>
        </ScaleDecorator>
      );
    },
    [t, getItemName, renderRow, onReorder],
  );

  function completeDrag({ from, to }: { from: number; to: number }): void {
    const item = items[from];
    if (item && from !== to) {
      onReorder(item.id, to);
    } else {
      dragController.endDrag();
    }
  }

  return (
    <FadingEdges>
      <DraggableFlatList
        ref={listRef}
        testID="reorderable-list"
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        onAnimValInit={dragController.setDragValues}
        onDragBegin={dragController.beginDrag}
        onRelease={dragController.stopAutoscroll}
        onScrollBeginDrag={dragController.cancelDrag}
        onDragEnd={completeDrag}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        autoscrollThreshold={DISABLED_AUTOSCROLL_THRESHOLD}
        animationConfig={DROP_SPRING}
        windowSize={RENDERED_VIEWPORT_COUNT}
        onContentSizeChange={followEnd}
        onTouchStart={() => (isFollowingEnd.current = false)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.growing}
        containerStyle={styles.container}
        contentContainerStyle={[contentStyle, styles.growing]}
      />
    </FadingEdges>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  growing: { flexGrow: 1 },
  row: { marginBottom: ROW_GAP, borderRadius: radii.row },
  draggedRow: { backgroundColor: colors.surfaceElevated, boxShadow: shadows.elevated },
});
