import { DependencyCache } from '../common/DependencyCache';
import { memoizeByReference } from '../common/memoizeByReference';
import type { EventOccurrence } from '../events/eventOccurrences';
import type { EventTimes } from '../events/eventTimes';
import type { Dataset } from '../sync/Dataset';
import { findLinkedTask, isOpenTaskOfUser, type LinkedTask } from '../tasks/taskQueries';
import { toLocalDate } from '../time/timeZones';
import { getTimeBlock, type AgendaDay, type AgendaItem } from './agendaItems';

const resolvedDayCache = new DependencyCache<AgendaDay>();

const listBlockTaskIds = memoizeByReference((day: AgendaDay) =>
  day.items.map((item) => getTimeBlock(item)?.taskId).filter((taskId) => typeof taskId === 'string'),
);

function hasEnded({ end, allDay }: EventTimes, timeZone: string, now: string): boolean {
  return allDay ? end < toLocalDate(now, timeZone) : end <= now;
}

function isBlockVisible(block: EventOccurrence, linkedTask: LinkedTask | null, timeZone: string, now: string): boolean {
  if (!hasEnded(block, timeZone, now)) {
    return linkedTask !== null && isOpenTaskOfUser(linkedTask.task, block.ownerId) && !linkedTask.board.archived;
  }
  const completedAt = linkedTask?.task.completedAt ?? null;
  return completedAt === null || block.start < completedAt;
}

/**
 * Gives a time block its task's title and its board's color. Returns null for a block that has not ended unless its task
 * is open, assigned to the block's owner and on an active board, and for one that started after its task's completion.
 */
function resolveTimeBlock(
  data: Dataset,
  block: EventOccurrence,
  timeZone: string,
  now: string,
): EventOccurrence | null {
  const linkedTask = findLinkedTask(data, block.taskId);
  if (!isBlockVisible(block, linkedTask, timeZone, now)) {
    return null;
  }
  return linkedTask ? { ...block, title: linkedTask.task.title, color: linkedTask.board.color } : block;
}

/** Applies `resolveTimeBlock` to the time blocks among `occurrences`. */
export function resolveTimeBlocks(
  data: Dataset,
  occurrences: readonly EventOccurrence[],
  timeZone: string,
  now: string,
): EventOccurrence[] {
  return occurrences
    .map((occurrence) => (occurrence.taskId === null ? occurrence : resolveTimeBlock(data, occurrence, timeZone, now)))
    .filter((occurrence) => occurrence !== null);
}

/** Applies `resolveTimeBlock` to the time blocks of `day`. */
export function resolveDayTimeBlocks(data: Dataset, day: AgendaDay, timeZone: string, now: string): AgendaDay {
  const linkedTasks = listBlockTaskIds(day).map((taskId) => data.tasks.get(taskId));
  if (linkedTasks.length === 0) {
    return day;
  }

  function resolveItem(item: AgendaItem): AgendaItem | null {
    if (item.kind !== 'event' || item.occurrence.taskId === null) {
      return item;
    }
    const occurrence = resolveTimeBlock(data, item.occurrence, timeZone, now);
    return occurrence && { ...item, occurrence };
  }

  return resolvedDayCache.getValue(day, [timeZone, now, data.boards.listAll(), ...linkedTasks], () => ({
    date: day.date,
    items: day.items.map(resolveItem).filter((item) => item !== null),
  }));
}
