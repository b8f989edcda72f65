import {
  assertValidEvent,
  buildNewEvent,
  DAY_MS,
  DomainError,
  findEventOccurrence,
  MAX_EVENT_EXCEPTION_COUNT,
  MAX_EXTRA_START_COUNT,
  toEpochMs,
  toUtcDate,
  type CalendarEvent,
  type EventException,
  type EventRecurrence,
} from '@weeklane/domain';
import { RejectedEventError, type ImportWarnings } from '../ImportWarnings';
import { getAllDayDate, getInstant, type IcsTime } from '../parsing/icsTimes';
import type { IcsEvent } from '../parsing/parseEvent';
import { convertEventFields, convertTimes, type EventFields } from './convertEventFields';
import { convertRule } from './convertRule';
import type { IcsOverride } from './groupEvents';

/** Converts an RDATE, EXDATE or RECURRENCE-ID, whose type and zone can differ from those of the series. */
function convertOriginalStart(time: IcsTime, master: IcsEvent, timeZone: string): string {
  if (master.isAllDay || time.isDate) {
    return getAllDayDate(time);
  }
  if (time.zone !== master.start.zone && time.zone.kind !== 'floating') {
    return getInstant(time);
  }
  const isRegularTimeOfDay = (time.wallClockMs - master.start.wallClockMs) % DAY_MS === 0;
  return isRegularTimeOfDay
    ? toUtcDate(time.wallClockMs)
    : new Date(toEpochMs(time.wallClockMs, timeZone)).toISOString();
}

/** Outlook can write midnight instead of the start time in the RECURRENCE-ID of a timed series. */
function convertRecurrenceId(time: IcsTime, master: IcsEvent, series: CalendarEvent, timeZone: string): string {
  const originalStart = convertOriginalStart(time, master, timeZone);
  const isUnmatchedMidnight = time.wallClockMs % DAY_MS === 0 && !findEventOccurrence(series, originalStart);
  return isUnmatchedMidnight ? toUtcDate(time.wallClockMs) : originalStart;
}

function convertRecurrence(master: IcsEvent, warnings: ImportWarnings): EventRecurrence {
  const rule = master.rule === null ? null : convertRule(master.rule, master.isAllDay);
  const { timeZone, isExact } = master.start.zone.matchIanaZone(master.start.wallClockMs);
  if (!isExact && !master.isAllDay) {
    warnings.addEventWarning('approximateZone', master.summary);
  }
  if (master.hasAdditionalRules) {
    warnings.addEventWarning('additionalRule', master.summary);
  }
  const extraStarts = master.extraPeriods.map(({ start }) => convertOriginalStart(start, master, timeZone));
  return { rule, timeZone, extraStarts };
}

/** Outlook omits SUMMARY and the other texts from an override that does not change them. */
function inheritTexts(override: IcsEvent, master: IcsEvent): IcsEvent {
  if (override.summary !== '') {
    return override;
  }
  return {
    ...override,
    summary: master.summary,
    description: override.description || master.description,
    location: override.location || master.location,
    url: override.url || master.url,
  };
}

/** Keeps only the fields that differ, so that a later change to the whole series reaches the others. */
function buildException(fields: EventFields, occurrence: CalendarEvent): EventException {
  const { title, notes, reminderMin, color = occurrence.color, start, end, allDay } = fields;
  return {
    ...(title !== occurrence.title && { title }),
    ...(notes !== occurrence.notes && { notes }),
    ...(reminderMin !== occurrence.reminderMin && { reminderMin }),
    ...(color !== occurrence.color && { color }),
    ...((start !== occurrence.start || end !== occurrence.end) && { start, end, allDay }),
  };
}

/** Converts each RDATE that has its own end, and each EXDATE. */
function convertMasterExceptions(master: IcsEvent, timeZone: string): CalendarEvent['exceptions'] {
  const exceptions: CalendarEvent['exceptions'] = {};
  for (const { start, end } of master.extraPeriods) {
    if (end) {
      exceptions[convertOriginalStart(start, master, timeZone)] = convertTimes({ start, end, isAllDay: start.isDate });
    }
  }
  for (const start of master.excludedStarts) {
    exceptions[convertOriginalStart(start, master, timeZone)] = { isCancelled: true };
  }
  return exceptions;
}

function assertSeriesSize(extraStartCount: number, exceptionCount: number): void {
  if (extraStartCount > MAX_EXTRA_START_COUNT || exceptionCount > MAX_EVENT_EXCEPTION_COUNT) {
    throw new RejectedEventError('oversizedSeries');
  }
}

function assertStorableSeries(series: CalendarEvent): void {
  try {
    assertValidEvent(series);
  } catch (error) {
    throw error instanceof DomainError ? new RejectedEventError('oversizedSeries') : error;
  }
}

/** Adds the recurrence and the exceptions to `event`, which holds the other fields of `master`. */
export function convertSeries(
  event: CalendarEvent,
  master: IcsEvent,
  overrides: IcsOverride[],
  warnings: ImportWarnings,
): CalendarEvent {
  assertSeriesSize(master.extraPeriods.length + overrides.length, master.excludedStarts.length + overrides.length);
  const recurrence = convertRecurrence(master, warnings);
  const exceptions = convertMasterExceptions(master, recurrence.timeZone);
  const unchangedSeries = buildNewEvent({ ...event, recurrence });
  const masterSeries = buildNewEvent({ ...event, recurrence, exceptions });
  const extraStarts = [...recurrence.extraStarts];

  for (const override of overrides) {
    const originalStart = convertRecurrenceId(override.recurrenceId, master, unchangedSeries, recurrence.timeZone);
    const occurrence = findEventOccurrence(masterSeries, originalStart);
    if (override.isCancelled) {
      exceptions[originalStart] = { isCancelled: true };
    } else if (occurrence) {
      const fields = convertEventFields(inheritTexts(override, master), warnings);
      exceptions[originalStart] = buildException(fields, occurrence);
    } else if (override.sequence >= master.sequence) {
      extraStarts.push(originalStart);
      exceptions[originalStart] = convertEventFields(inheritTexts(override, master), warnings);
    } else {
      // A later version of the series has removed this occurrence.
      warnings.addEventWarning('outdated', master.summary);
    }
    if (override.isRangeOverride) {
      warnings.addEventWarning('rangeOverride', master.summary);
    }
  }

  const series = buildNewEvent({ ...event, recurrence: { ...recurrence, extraStarts }, exceptions });
  assertStorableSeries(series);
  return series;
}
