import { useEffect, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

const EDGE_HEIGHT = 32;
const MAX_SCROLL_PER_FRAME = 12;

type DragValues = Parameters<NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>>[0];
type ListRef = RefObject<Pick<FlatList, 'scrollToOffset'> | null>;

interface DragController {
  setDragValues: (dragValues: DragValues) => void;
  beginDrag: () => void;
  endDrag: () => void;
  stopAutoscroll: () => void;
  /** Ends a drag whose touch the scroll view captured before the pan gesture activated. */
  cancelDrag: () => void;
}

/** Returns 0 unless the finger has moved the dragged row towards an edge and into it. */
function getScrollDistance(values: DragValues): number {
  const direction = Math.sign(values.touchTranslate.value);
  const topGap = values.hoverOffset.value - values.scrollOffset.value;
  const bottomGap = values.containerSize.value - values.activeCellSize.value - topGap;
  const gap = Math.max(direction < 0 ? topGap : bottomGap, 0);
  return direction * MAX_SCROLL_PER_FRAME * Math.max(1 - gap / EDGE_HEIGHT, 0);
}

function createDragController(listRef: ListRef): DragController {
  let values: DragValues | undefined;
  let frameId = 0;

  function scrollAtEdge(): void {
    frameId = requestAnimationFrame(scrollAtEdge);
    const distance = values?.isDraggingCell.value ? getScrollDistance(values) : 0;
    if (values && distance !== 0) {
      listRef.current?.scrollToOffset({
        offset: values.scrollOffset.value + distance,
        animated: false,
      });
    }
  }

  function stopAutoscroll(): void {
    cancelAnimationFrame(frameId);
  }

  return {
    setDragValues: dragValues => {
      values = dragValues;
    },
    beginDrag: () => {
      values?.touchTranslate.set(0);
      stopAutoscroll();
      frameId = requestAnimationFrame(scrollAtEdge);
    },
    endDrag: () => values?.activeIndexAnim.set(-1),
    stopAutoscroll,
    cancelDrag: () => values?.isTouchActiveNative.set(false),
  };
}

/**
 * Corrects two defects of react-native-draggable-flatlist 4.0.3. Its autoscroll reads the start
 * offset of the previous drag, so a scrolled list jumps when a row is lifted. And it resets its
 * values only when the order changes, so the next drag starts at the previous translation.
 */
export function useDragController(listRef: ListRef): DragController {
  const [controller] = useState(() => createDragController(listRef));
  useEffect(() => controller.stopAutoscroll, [controller]);
  return controller;
}
