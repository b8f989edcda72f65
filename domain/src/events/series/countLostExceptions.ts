import type { EventFields } from '../form/eventForm';
import { SeriesSchedule } from '../recurrence/SeriesSchedule';
import { getMonthIndex } from '../recurrence/wallClock';
import { omitExceptionFields } from './mergeException';
import type { SeriesPosition, SeriesScope } from './SeriesPosition';
import { getFollowingTiming, getWholeSeriesTiming } from './seriesTiming';

function hasOccurrence(schedule: SeriesSchedule, occurrenceKey: string): boolean {
  const startMs = schedule.parseOccurrenceKey(occurrenceKey);
  return schedule.listStarts(getMonthIndex(startMs)).includes(startMs);
}

/** Counts the changed or deleted occurrences whose original start is no longer in the series after `changes`. */
export function countLostExceptions(
  position: SeriesPosition,
  changes: Partial<EventFields>,
  scope: SeriesScope,
): number {
  if (scope === 'this') {
    return 0;
  }
  const { series, schedule, occurrenceKey, startMs } = position;
  const timing = scope === 'all' ? getWholeSeriesTiming(position, changes) : getFollowingTiming(position, changes);
  const changedSchedule = new SeriesSchedule(timing, timing.recurrence);
  const exceptions = {
    ...series.exceptions,
    [occurrenceKey]: omitExceptionFields(position.exception, Object.keys(changes)),
  };

  return Object.entries(exceptions)
    .filter(([, { isCancelled, ...fields }]) => isCancelled === true || Object.keys(fields).length > 0)
    .filter(([key]) => scope === 'all' || schedule.parseOccurrenceKey(key) > startMs)
    .filter(([key]) => hasOccurrence(schedule, key) && !hasOccurrence(changedSchedule, key)).length;
}
