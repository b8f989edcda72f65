import type { ColumnDirection, Task } from '@weeklane/domain';

const PAGING_ZONE_WIDTH = 44;
const SCROLL_ZONE_HEIGHT = 80;
const MAX_SCROLL_POINTS_PER_MS = 0.9;

export interface Point {
  x: number;
  y: number;
}

/** `y` is relative to the list's content. */
export interface CardLayout {
  y: number;
  height: number;
}

/** What a drag reads from, and does to, one column's list. */
export interface ColumnList {
  tasks: readonly Task[];
  getCardLayout: (index: number) => CardLayout;
  getViewportHeight: () => number;
  getContentHeight: () => number;
  getScrollOffset: () => number;
  scrollToOffset: (offset: number) => void;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Returns -1 when no card is at `viewportY`. */
export function findCardIndex(list: ColumnList, viewportY: number): number {
  const contentY = viewportY + list.getScrollOffset();
  return list.tasks.findIndex((_, index) => {
    const { y, height } = list.getCardLayout(index);
    return contentY >= y && contentY < y + height;
  });
}

/**
 * Finds the gap between cards that is nearest to `cardTop`. Both `cardTop` and `top` are relative to the viewport.
 * The dragged card's placeholder is subtracted from the layout, so that moving it cannot change the result.
 */
export function findDropSlot(list: ColumnList, draggedTaskId: string, cardTop: number): { index: number; top: number } {
  const scrollOffset = list.getScrollOffset();
  const slot = { index: 0, top: -scrollOffset };
  let placeholderHeight = 0;

  for (const [index, task] of list.tasks.entries()) {
    const { y, height } = list.getCardLayout(index);
    if (task.id === draggedTaskId) {
      placeholderHeight = height;
      continue;
    }
    const top = y - placeholderHeight - scrollOffset;
    if (cardTop < top + height / 2) {
      break;
    }
    slot.index += 1;
    slot.top = top + height;
  }
  return slot;
}

export function findPagingEdge(pointerX: number, pagerWidth: number): ColumnDirection | null {
  if (pointerX <= PAGING_ZONE_WIDTH) {
    return 'previous';
  }
  return pointerX >= pagerWidth - PAGING_ZONE_WIDTH ? 'next' : null;
}

/** In points per millisecond: negative near the top, positive near the bottom, and faster nearer to the edge. */
export function calculateScrollVelocity(pointerY: number, viewportHeight: number): number {
  const topRatio = clampValue(1 - pointerY / SCROLL_ZONE_HEIGHT, 0, 1);
  const bottomRatio = clampValue(1 - (viewportHeight - pointerY) / SCROLL_ZONE_HEIGHT, 0, 1);
  return (bottomRatio ** 2 - topRatio ** 2) * MAX_SCROLL_POINTS_PER_MS;
}
