import type { Dataset } from '../sync/Dataset';

export interface ChecklistProgress {
  doneCount: number;
  itemCount: number;
}

export function getChecklistProgress(data: Dataset, taskId: string): ChecklistProgress {
  const items = data.checklistItems.listBy('taskId', taskId);
  return { doneCount: items.filter((item) => item.done).length, itemCount: items.length };
}
