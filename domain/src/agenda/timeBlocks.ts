import type { Board } from '../boards/boardSchemas';
import type { EventOccurrence } from '../events/eventOccurrences';
import type { EventTimes } from '../events/eventTimes';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { toLocalDate } from '../time/timeZones';

/** The task that a time block reserves time for. */
export interface LinkedTask {
  task: Task;
  board: Board;
}

/** Returns null when `taskId` is null, or when its task is deleted or unreadable. */
export function findLinkedTask(data: Dataset, taskId: string | null): LinkedTask | null {
  const task = taskId === null ? undefined : data.tasks.get(taskId);
  const board = task && data.boards.get(task.boardId);
  return task && board ? { task, board } : null;
}

function hasEnded({ end, allDay }: EventTimes, timeZone: string, now: string): boolean {
  return allDay ? end < toLocalDate(now, timeZone) : end <= now;
}

function isOpenTaskOfUser({ task, board }: LinkedTask, userId: string): boolean {
  return task.status !== 'done' && task.assigneeId === userId && !board.archived;
}

function isBlockVisible(block: EventOccurrence, linkedTask: LinkedTask | null, timeZone: string, now: string): boolean {
  if (!hasEnded(block, timeZone, now)) {
    return linkedTask !== null && isOpenTaskOfUser(linkedTask, block.ownerId);
  }
  const completedAt = linkedTask?.task.completedAt ?? null;
  return completedAt === null || block.start < completedAt;
}

/**
 * Gives each time block its task's title and its board's color. Removes a block that has not ended unless its task is
 * open, assigned to the block's owner and on an active board, and a past block that started after its task's completion.
 */
export function resolveTimeBlocks(
  data: Dataset,
  occurrences: readonly EventOccurrence[],
  timeZone: string,
  now: string,
): EventOccurrence[] {
  return occurrences.flatMap((occurrence) => {
    if (occurrence.taskId === null) {
      return [occurrence];
    }
    const linkedTask = findLinkedTask(data, occurrence.taskId);
    if (!isBlockVisible(occurrence, linkedTask, timeZone, now)) {
      return [];
    }
    return [linkedTask ? { ...occurrence, title: linkedTask.task.title, color: linkedTask.board.color } : occurrence];
  });
}
