import {
  addDaysToDate,
  findEventOccurrence,
  getUntilMs,
  isLocalDate,
  parseRecurrenceRule,
  toEpochMs,
  toWallClockMs,
  type CalendarEvent,
  type EventRecurrence,
} from '@weeklane/domain';
import ICAL from 'ical.js';
import { formatEventUid } from '../ical/eventUids';
import {
  buildInstantProperty,
  buildTextProperty,
  serializeCalendar,
  type JcalComponent,
  type JcalProperty,
} from '../ical/serializeCalendar';
import { buildTimeZoneComponent, formatWallClock } from './buildTimeZoneComponent';

/** `boundary` is a date or an instant. */
function buildTimeProperty(name: string, boundary: string, timeZone = 'UTC'): JcalProperty {
  if (isLocalDate(boundary)) {
    return [name, {}, 'date', boundary];
  }
  if (timeZone === 'UTC') {
    return buildInstantProperty(name, boundary);
  }
  return [name, { tzid: timeZone }, 'date-time', formatWallClock(toWallClockMs(Date.parse(boundary), timeZone))];
}

function buildAlarmComponent(title: string, reminderMin: number): JcalComponent {
  const trigger: JcalProperty = ['trigger', {}, 'duration', `-PT${reminderMin}M`];
  return ['valarm', [buildTextProperty('action', 'DISPLAY'), buildTextProperty('description', title), trigger], []];
}

/** `startProperties` holds DTSTART and the properties that make the VEVENT a series or an override. */
function buildEventComponent(event: CalendarEvent, startProperties: JcalProperty[]): JcalComponent {
  const { title, notes, reminderMin } = event;
  const exclusiveEnd = event.allDay ? addDaysToDate(event.end, 1) : event.end;
  const properties = [
    buildTextProperty('uid', formatEventUid(event.id)),
    buildInstantProperty('dtstamp', event.updatedAt),
    ...startProperties,
    ...(exclusiveEnd > event.start ? [buildTimeProperty('dtend', exclusiveEnd)] : []),
    buildTextProperty('summary', title),
    ...(notes ? [buildTextProperty('description', notes)] : []),
    ['color', {}, 'unknown', event.color] satisfies JcalProperty,
  ];
  return ['vevent', properties, reminderMin === null ? [] : [buildAlarmComponent(title, reminderMin)]];
}

/** RFC 5545 requires UNTIL in UTC when DTSTART has a zone, but a stored rule can have a date or a wall-clock time. */
function convertUntilToUtc(ruleText: string, timeZone: string): string {
  const rule = parseRecurrenceRule(ruleText);
  if (rule.until === null || rule.until.endsWith('Z')) {
    return ruleText;
  }
  const utcUntil = formatWallClock(toEpochMs(getUntilMs(rule, timeZone), timeZone)).replace(/[-:]/g, '');
  return ruleText.replace(/UNTIL=\w+/, `UNTIL=${utcUntil}Z`);
}

function buildRuleProperties({ rule, timeZone }: EventRecurrence, isAllDay: boolean): JcalProperty[] {
  if (rule === null) {
    return [];
  }
  return [['rrule', {}, 'recur', ICAL.Recur.fromString(isAllDay ? rule : convertUntilToUtc(rule, timeZone)).toJSON()]];
}

/** Returns the series' VEVENT, followed by one for each changed occurrence. */
function buildSeriesComponents(series: CalendarEvent, recurrence: EventRecurrence): JcalComponent[] {
  const { timeZone, extraStarts } = recurrence;
  const unchangedSeries = { ...series, exceptions: {} };
  const listOriginalStarts = (occurrenceKeys: string[]): string[] =>
    occurrenceKeys.flatMap((occurrenceKey) => findEventOccurrence(unchangedSeries, occurrenceKey)?.start ?? []);

  const seriesProperties = [
    buildTimeProperty('dtstart', series.start, timeZone),
    ...buildRuleProperties(recurrence, series.allDay),
    ...listOriginalStarts(extraStarts).map((start) => buildTimeProperty('rdate', start, timeZone)),
  ];
  const overrides: JcalComponent[] = [];
  for (const originalStart of listOriginalStarts(Object.keys(series.exceptions))) {
    const occurrence = findEventOccurrence(series, originalStart);
    if (occurrence) {
      const recurrenceId = buildTimeProperty('recurrence-id', originalStart, timeZone);
      overrides.push(buildEventComponent(occurrence, [recurrenceId, buildTimeProperty('dtstart', occurrence.start)]));
    } else {
      seriesProperties.push(buildTimeProperty('exdate', originalStart, timeZone));
    }
  }
  return [buildEventComponent(series, seriesProperties), ...overrides];
}

function buildTimeZoneComponents(events: readonly CalendarEvent[]): JcalComponent[] {
  const firstStartsByZone = new Map<string, string>();
  for (const { recurrence, allDay, start } of events) {
    if (recurrence && !allDay && start <= (firstStartsByZone.get(recurrence.timeZone) ?? start)) {
      firstStartsByZone.set(recurrence.timeZone, start);
    }
  }
  return [...firstStartsByZone].map(([timeZone, firstStart]) => buildTimeZoneComponent(timeZone, firstStart));
}

export function serializeEvents(events: readonly CalendarEvent[]): string {
  const eventComponents = events.flatMap((event) =>
    event.recurrence
      ? buildSeriesComponents(event, event.recurrence)
      : [buildEventComponent(event, [buildTimeProperty('dtstart', event.start)])],
  );
  return serializeCalendar([], [...buildTimeZoneComponents(events), ...eventComponents]);
}
