import { deriveId } from '../common/deriveId';
import { isOpenTaskOfUser } from '../tasks/taskQueries';
import type { Task } from '../tasks/taskSchemas';
import { addMinutesToInstant, MINUTES_PER_DAY } from '../time/durations';

/** The server's inbox row and the device's scheduled notification share this id, so that only one is shown. */
export function getDueSoonId(taskId: string, assigneeId: string, dueAt: string): string {
  return deriveId(taskId, `dueSoon:${assigneeId}:${dueAt}`);
}

export function getDueSoonTime(dueAt: string): string {
  return addMinutesToInstant(dueAt, -MINUTES_PER_DAY);
}

export function hasOpenDeadline(task: Task, assigneeId: string, dueAt: string | null): boolean {
  return isOpenTaskOfUser(task, assigneeId) && task.dueAt === dueAt;
}
