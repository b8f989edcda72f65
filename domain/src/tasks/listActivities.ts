import { compareStrings } from '../common/text';
import type { Dataset } from '../sync/Dataset';
import type { Activity } from './taskSchemas';

/** Oldest first. The creation always leads, because `at` comes from the clocks of different devices. */
export function listActivities(data: Dataset, taskId: string): Activity[] {
  return [...data.activities.listBy('taskId', taskId)].sort(
    (left, right) =>
      Number(right.kind === 'created') - Number(left.kind === 'created') ||
      compareStrings(left.at, right.at) ||
      compareStrings(left.id, right.id),
  );
}
