import {
  EVENT_EXCEPTION_FIELDS,
  type CalendarEvent,
  type EventException,
  type EventExceptionField,
} from '../eventSchemas';
import { getChangedEventFields, pickEventFields, type EventFields } from '../form/eventForm';
import { findRecurrenceOptions } from '../recurrence/recurrenceDraft';
import { hasTimeParts } from '../recurrence/recurrenceRule';
import { omitExceptionFields } from './mergeException';
import { buildSeriesTruncation } from './seriesDeletion';
import type { SeriesPosition, SeriesScope, UndoableMutations } from './SeriesPosition';
import { getFollowingTiming, getWholeSeriesTiming, isMovedToAnotherDay } from './seriesTiming';

/** `recurrence` is present only when the user edited it. */
type EventChanges = Partial<EventFields>;

/** False when the rule fixes the days or the times that `changes` moves the occurrence away from. */
function canSeriesFollow(position: SeriesPosition, changes: EventChanges): boolean {
  const { series, schedule, originalTimes } = position;
  if (!isMovedToAnotherDay(position, changes)) {
    return changes.start === undefined || !hasTimeParts(schedule.rule);
  }
  const options = findRecurrenceOptions(series.recurrence, originalTimes.start);
  return options?.weekdays.length === 0 && series.recurrence.extraStarts.length === 0;
}

export function listUpdateScopes(position: SeriesPosition, changes: EventChanges): SeriesScope[] {
  const isExtraStart = position.series.recurrence.extraStarts.includes(position.occurrenceKey);
  const seriesScopes: SeriesScope[] = position.isFirst || isExtraStart ? ['all'] : ['following', 'all'];
  if (changes.recurrence !== undefined) {
    return seriesScopes;
  }
  return canSeriesFollow(position, changes) ? ['this', ...seriesScopes] : ['this'];
}

function listChangedFields(changes: EventChanges): EventExceptionField[] {
  return EVENT_EXCEPTION_FIELDS.filter((field) => field in changes);
}

/** Replaces `fields` of the occurrence with `values`; a field without a value returns to that of the series. */
function buildExceptionUpdate(
  { series, occurrenceKey, exception }: SeriesPosition,
  fields: EventExceptionField[],
  values: EventException,
): UndoableMutations {
  const args = { eventId: series.id, occurrenceKey, inheritedFields: fields };
  return {
    mutations: [{ type: 'updateEventOccurrence', args: { ...args, ...values } }],
    undoMutations: [{ type: 'updateEventOccurrence', args: { ...args, ...exception } }],
  };
}

function getSingleEventFields(
  { series, originalTimes, exception }: SeriesPosition,
  changes: EventChanges,
): EventFields {
  return pickEventFields({ ...series, ...originalTimes, ...exception, ...changes });
}

function getFollowingFields(
  position: SeriesPosition,
  changes: EventChanges,
): EventFields & Pick<CalendarEvent, 'exceptions'> {
  const { series, schedule, startMs } = position;
  const timing = getFollowingTiming(position, changes);
  const exceptions = Object.fromEntries(
    Object.entries(series.exceptions).filter(([key]) => schedule.parseOccurrenceKey(key) > startMs),
  );
  exceptions[timing.start] = omitExceptionFields(position.exception, listChangedFields(changes));
  return { ...pickEventFields(series), ...changes, ...timing, exceptions };
}

function buildSeriesSplit(position: SeriesPosition, changes: EventChanges, eventId: string): UndoableMutations {
  const fields =
    changes.recurrence === null ? getSingleEventFields(position, changes) : getFollowingFields(position, changes);
  const truncation = buildSeriesTruncation(position, eventId);
  return {
    mutations: [{ type: 'createEvent', args: { eventId, ...fields } }, ...truncation.mutations],
    undoMutations: [...truncation.undoMutations, { type: 'deleteEvent', args: { eventId } }],
  };
}

function getWholeSeriesFields(position: SeriesPosition, changes: EventChanges): EventFields {
  if (changes.recurrence === null) {
    return getSingleEventFields(position, changes);
  }
  const hasNewTiming = changes.start !== undefined || changes.recurrence !== undefined;
  return { ...position.series, ...changes, ...(hasNewTiming && getWholeSeriesTiming(position, changes)) };
}

/** Other occurrences keep their own values. The edited one drops those that would hide the change. */
function buildWholeSeriesUpdate(position: SeriesPosition, changes: EventChanges): UndoableMutations {
  const { series, exception } = position;
  const fields = getWholeSeriesFields(position, changes);
  const overriddenFields = listChangedFields(changes).filter((field) => field in exception);
  const { mutations, undoMutations } =
    overriddenFields.length > 0
      ? buildExceptionUpdate(position, overriddenFields, {})
      : { mutations: [], undoMutations: [] };
  const eventId = series.id;
  return {
    mutations: [{ type: 'updateEvent', args: { eventId, ...getChangedEventFields(series, fields) } }, ...mutations],
    undoMutations: [
      { type: 'updateEvent', args: { eventId, ...getChangedEventFields(fields, series) } },
      ...undoMutations,
    ],
  };
}

/** `newEventId` becomes the id of the second series when `scope` is `following`. */
export function buildSeriesUpdate(
  position: SeriesPosition,
  changes: EventChanges,
  scope: SeriesScope,
  newEventId: string,
): UndoableMutations {
  switch (scope) {
    case 'this':
      return buildExceptionUpdate(position, listChangedFields(changes), changes);
    case 'following':
      return buildSeriesSplit(position, changes, newEventId);
    case 'all':
      return buildWholeSeriesUpdate(position, changes);
  }
}
