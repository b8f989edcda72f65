import { compareStrings } from '../common/text';
import type { CollectionRow } from '../sync/collections';
import type { Dataset } from '../sync/Dataset';

export type TaskHistoryEntry = CollectionRow<'activities' | 'comments'>;

function isCreation(entry: TaskHistoryEntry): boolean {
  return entry.collection === 'activities' && entry.row.kind === 'created';
}

function getEntryTime(entry: TaskHistoryEntry): string {
  return entry.collection === 'activities' ? entry.row.at : entry.row.createdAt;
}

/** Oldest first. The creation always leads, because the times come from the clocks of different devices. */
export function listTaskHistory(data: Dataset, taskId: string): TaskHistoryEntry[] {
  return [
    ...data.activities.listBy('taskId', taskId).map((row): TaskHistoryEntry => ({ collection: 'activities', row })),
    ...data.comments.listBy('taskId', taskId).map((row): TaskHistoryEntry => ({ collection: 'comments', row })),
  ].sort(
    (left, right) =>
      Number(isCreation(right)) - Number(isCreation(left)) ||
      compareStrings(getEntryTime(left), getEntryTime(right)) ||
      compareStrings(left.row.id, right.row.id),
  );
}
