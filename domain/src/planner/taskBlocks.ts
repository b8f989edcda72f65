import type { Board } from '../boards/boardSchemas';
import { memoizeByReference } from '../common/memoizeByReference';
import { compareStrings, truncateText } from '../common/text';
import { MAX_EVENT_TITLE_LENGTH, type CalendarEvent } from '../events/eventSchemas';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { Task } from '../tasks/taskSchemas';
import type { InstantRange } from '../time/timeZones';
import { parseInterval, sumIntervalMinutes, truncateIntervals } from './freeTime/intervals';

const groupBlocksByTaskId = memoizeByReference((events: readonly CalendarEvent[]) => {
  const blocksByTaskId = new Map<string | null, CalendarEvent[]>();
  const blocks = events.filter((event) => event.taskId !== null && !event.allDay);
  for (const block of blocks.sort((left, right) => compareStrings(left.start, right.start))) {
    blocksByTaskId.set(block.taskId, [...(blocksByTaskId.get(block.taskId) ?? []), block]);
  }
  return blocksByTaskId;
});

/** Returns the timed blocks of a task, earliest first. `events` is scanned once for each array identity. */
export function listTaskBlocks(events: readonly CalendarEvent[], taskId: string): readonly CalendarEvent[] {
  return groupBlocksByTaskId(events).get(taskId) ?? [];
}

/** Returns null when the task has no deadline or it has passed. */
export function getUpcomingDeadline({ dueAt }: Task, now: string): string | null {
  return dueAt !== null && dueAt >= now ? dueAt : null;
}

export function isBlockAfterDeadline(block: InstantRange, task: Task, now: string): boolean {
  const deadline = getUpcomingDeadline(task, now);
  return deadline !== null && block.end > deadline;
}

/** Past blocks count. Time after an upcoming deadline does not, because it cannot help to meet that deadline. */
export function countBlockedMinutes(task: Task, blocks: readonly InstantRange[], now: string): number {
  const deadline = getUpcomingDeadline(task, now);
  const limitMs = deadline === null ? Infinity : Date.parse(deadline);
  return Math.round(sumIntervalMinutes(truncateIntervals(blocks.map(parseInterval), limitMs)));
}

export function countRemainingMinutes(task: Task, blocks: readonly InstantRange[], now: string): number {
  return Math.max(0, (task.estimateMinutes ?? 0) - countBlockedMinutes(task, blocks, now));
}

export function buildBlockFields(
  task: Task,
  board: Board,
  { start, end }: InstantRange,
): Omit<MutationArgs['createEvent'], 'eventId'> {
  const title = truncateText(task.title, MAX_EVENT_TITLE_LENGTH);
  return { title, start, end, allDay: false, color: board.color, taskId: task.id };
}
