import { sortByPosition } from '../common/positions';
import type { Dataset } from '../sync/Dataset';
import type { ChecklistItem } from './checklistSchemas';

/** In display order. */
export function listChecklistItems(data: Dataset, taskId: string): ChecklistItem[] {
  return sortByPosition(data.checklistItems.listBy('taskId', taskId));
}
