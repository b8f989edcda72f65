import { useIsFocused } from '@react-navigation/native';
import type { Task } from '@weeklane/domain';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useData } from '../data/useData';

const COMPLETION_DELAY_MS = 500;

/**
 * Returns `openTasks`, or their previous value for COMPLETION_DELAY_MS after one is completed, to show its check mark.
 * A task that was completed while the screen was hidden leaves at once.
 */
export function useCompletionDelay(openTasks: readonly Task[]): readonly Task[] {
  const [listedTasks, setListedTasks] = useState(openTasks);
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  const isStale = !isDeepEqual(listedTasks, openTasks);
  const hasCompletedTask = useData(
    (data) => isStale && listedTasks.some(({ id }) => data.tasks.get(id)?.status === 'done'),
  );
  if (isStale && !(hasCompletedTask && wasFocused)) {
    setListedTasks(openTasks);
  }
  if (wasFocused !== isFocused) {
    setWasFocused(isFocused);
  }

  useEffect(() => {
    if (!hasCompletedTask) {
      return undefined;
    }
    const timer = setTimeout(() => setListedTasks(openTasks), COMPLETION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasCompletedTask, openTasks]);

  return listedTasks;
}
