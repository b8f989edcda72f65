import {
  addDaysToDate,
  COLOR_KEYS,
  eventFieldsSchema,
  MAX_EVENT_NOTES_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  MINUTE_MS,
  REMINDER_MINUTES,
  type CalendarEvent,
  type ColorKey,
  type EventTimes,
  type ReminderMinutes,
} from '@weeklane/domain';
import { fitText } from '../../importText';
import { RejectedEventError, UNTITLED_EVENT_TITLE, type ImportWarnings } from '../ImportWarnings';
import { getAllDayDate, getEpochMs, getInstant } from '../parsing/icsTimes';
import type { IcsEvent } from '../parsing/parseEvent';

type EventTexts = Pick<CalendarEvent, 'title' | 'notes'>;

/** `color` is absent unless the file has one of the app's colors. */
export type EventFields = EventTexts & EventTimes & Pick<CalendarEvent, 'reminderMin'> & { color?: ColorKey };

/** A DURATION or a zone offset can move a valid value outside the supported years. */
const eventBoundariesSchema = eventFieldsSchema.pick({ start: true, end: true });

function convertTexts({ summary, location, url, description }: IcsEvent, warnings: ImportWarnings): EventTexts {
  const fullTitle = summary.replaceAll('\n', ' ') || UNTITLED_EVENT_TITLE;
  const title = fitText(fullTitle, MAX_EVENT_TITLE_LENGTH);
  const paragraphs = [
    title.overflow === null ? '' : fullTitle,
    location === '' ? '' : `Location: ${location}`,
    description.includes(url) ? '' : url,
    description,
  ];
  const notes = fitText(paragraphs.filter((paragraph) => paragraph !== '').join('\n\n'), MAX_EVENT_NOTES_LENGTH);
  if (title.overflow !== null) {
    warnings.addEventWarning('shortenedTitle', fullTitle);
  }
  if (notes.overflow !== null) {
    warnings.addEventWarning('shortenedNotes', fullTitle);
  }
  return { title: title.text, notes: notes.text || null };
}

/** Rounds the alarm that is closest to the start to the nearest reminder that the app offers. */
function convertReminder(alarmOffsetsMs: number[]): ReminderMinutes | null {
  const [offsetMs] = alarmOffsetsMs.toSorted((left, right) => Math.abs(left) - Math.abs(right));
  if (offsetMs === undefined) {
    return null;
  }
  const getDistanceMs = (minutes: number): number => Math.abs(minutes * MINUTE_MS - offsetMs);
  return REMINDER_MINUTES.reduce((nearest, minutes) =>
    getDistanceMs(minutes) <= getDistanceMs(nearest) ? minutes : nearest,
  );
}

/** An end before the start becomes the start. */
export function convertTimes(event: Pick<IcsEvent, 'start' | 'end' | 'isAllDay'>): EventTimes {
  const start = event.isAllDay ? getAllDayDate(event.start) : getInstant(event.start);
  const end = event.isAllDay ? addDaysToDate(getAllDayDate(event.end), -1) : getInstant(event.end);
  return { start, end: end < start ? start : end, allDay: event.isAllDay };
}

export function convertEventFields(event: IcsEvent, warnings: ImportWarnings): EventFields {
  const color = COLOR_KEYS.find((colorKey) => colorKey === event.color);
  const fields = {
    ...convertTexts(event, warnings),
    ...convertTimes(event),
    ...(color && { color }),
    reminderMin: convertReminder(event.alarmOffsetsMs),
  };
  if (!eventBoundariesSchema.safeParse(fields).success) {
    throw new RejectedEventError('unreadable');
  }
  if (!event.isAllDay && event.start.zone.kind === 'unknown') {
    warnings.addEventWarning('unknownZone', event.summary);
  }
  if (fields.start === fields.end && getEpochMs(event.end) < getEpochMs(event.start)) {
    warnings.addEventWarning('endBeforeStart', event.summary);
  }
  return fields;
}
