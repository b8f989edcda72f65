import type { TaskPlan } from '@weeklane/domain';
import { useState } from 'react';
import type { BlockRequest } from './useAddBlocks';

export interface SuggestionSelection {
  selectedBlocks: BlockRequest[];
  isTaskSelected: (taskId: string) => boolean;
  toggleTask: (taskId: string) => void;
}

/** Every suggestion starts selected. Deselecting one does not move the others. */
export function useSuggestionSelection(suggestions: TaskPlan[]): SuggestionSelection {
  const [deselectedTaskIds, setDeselectedTaskIds] = useState<string[]>([]);

  function isTaskSelected(taskId: string): boolean {
    return !deselectedTaskIds.includes(taskId);
  }

  function toggleTask(taskId: string): void {
    setDeselectedTaskIds((ids) => (ids.includes(taskId) ? ids.filter((id) => id !== taskId) : [...ids, taskId]));
  }

  const selectedBlocks = suggestions
    .filter(({ task }) => isTaskSelected(task.id))
    .flatMap(({ task, slots }) => slots.map((slot) => ({ task, slot })));
  return { selectedBlocks, isTaskSelected, toggleTask };
}
