import type { FlashListRef } from '@shopify/flash-list';
import type { Task, TaskStatus } from '@weeklane/domain';
import { useLayoutEffect, useRef, type RefObject } from 'react';

interface NewTaskScroll {
  /** Call it when the size of the list or of its content changes. */
  scrollToNewTasks: () => void;
  /** Disables `scrollToNewTasks` until `taskCount` changes. Call it when the user scrolls. */
  stopFollowing: () => void;
}

/** While a column has the composer, shows the end of its list that receives new tasks: the top in Done, else the bottom. */
export function useNewTaskScroll(
  listRef: RefObject<FlashListRef<Task> | null>,
  status: TaskStatus,
  taskCount: number,
  hasComposer: boolean,
): NewTaskScroll {
  const isFollowingRef = useRef(false);
  useLayoutEffect(() => {
    isFollowingRef.current = hasComposer;
  }, [hasComposer, taskCount]);

  function scrollToNewTasks(): void {
    if (!isFollowingRef.current) {
      return;
    }
    if (status === 'done') {
      listRef.current?.scrollToTop();
    } else {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  function stopFollowing(): void {
    isFollowingRef.current = false;
  }

  return { scrollToNewTasks, stopFollowing };
}
