import type { FlashListRef } from '@shopify/flash-list';
import type { Task, TaskStatus } from '@weeklane/domain';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { DragControls } from './useCardDrag';

const EMPTY_LAYOUT = { y: 0, height: 0 };

interface ColumnListBinding {
  listRef: RefObject<FlashListRef<Task> | null>;
  setContentHeight: (height: number) => void;
}

/** Exposes a column's FlashList to the drag. The list knows the layout of unmounted cards too. */
export function useColumnList(status: TaskStatus, tasks: Task[], { registerList }: DragControls): ColumnListBinding {
  const listRef = useRef<FlashListRef<Task>>(null);
  const contentHeightRef = useRef(0);

  useLayoutEffect(() => {
    registerList(status, {
      tasks,
      getCardLayout: (index) => listRef.current?.getLayout(index) ?? EMPTY_LAYOUT,
      getViewportHeight: () => listRef.current?.getWindowSize().height ?? 0,
      getContentHeight: () => contentHeightRef.current,
      getScrollOffset: () => listRef.current?.getAbsoluteLastScrollOffset() ?? 0,
      scrollToOffset: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
    });
  }, [status, tasks, registerList]);

  function setContentHeight(height: number): void {
    contentHeightRef.current = height;
  }

  return { listRef, setContentHeight };
}
