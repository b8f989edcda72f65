import { isTooLongToRecur } from '../eventRows';
import { eventFieldsSchema, type CalendarEvent } from '../eventSchemas';
import { toEventTimes, toLocalEventTimes, type LocalEventTimes } from './localEventTimes';

/** The fields of an event that its owner edits. */
export type EventFields = Pick<
  CalendarEvent,
  'title' | 'start' | 'end' | 'allDay' | 'notes' | 'reminderMin' | 'color' | 'recurrence'
>;

export interface EventFormValues extends Pick<EventFields, 'title' | 'reminderMin' | 'color'> {
  times: LocalEventTimes;
  notes: string;
}

export interface EventFieldErrors {
  title?: 'required' | 'invalid';
  end?: 'beforeStart' | 'tooLongToRecur';
  notes?: 'invalid';
}

export const NEW_EVENT_DEFAULTS = {
  notes: null,
  reminderMin: null,
  color: 'green',
  recurrence: null,
} satisfies Partial<EventFields>;

export function pickEventFields(event: EventFields): EventFields {
  const { title, start, end, allDay, notes, reminderMin, color, recurrence } = event;
  return { title, start, end, allDay, notes, reminderMin, color, recurrence };
}

export function toEventFormValues(fields: EventFields, timeZone: string): EventFormValues {
  const { title, notes, reminderMin, color } = fields;
  return { title, times: toLocalEventTimes(fields, timeZone), notes: notes ?? '', reminderMin, color };
}

/** Returns a single event; `resolveRecurrenceDraft` supplies the recurrence of a form. */
export function toEventFields(values: EventFormValues, timeZone: string): EventFields {
  const { title, times, notes, reminderMin, color } = values;
  return {
    title: title.trim(),
    ...toEventTimes(times, timeZone),
    notes: notes.trim() || null,
    reminderMin,
    color,
    recurrence: null,
  };
}

/** `start`, `end` and `allDay` merge as one field, so the result has all three or none of them. */
export function getChangedEventFields(previous: EventFields, next: EventFields): Partial<EventFields> {
  const { title, start, end, allDay, notes, reminderMin, color, recurrence } = next;
  const hasNewTimes = start !== previous.start || end !== previous.end;
  return {
    ...(title !== previous.title && { title }),
    ...(hasNewTimes && { start, end, allDay }),
    ...(notes !== previous.notes && { notes }),
    ...(reminderMin !== previous.reminderMin && { reminderMin }),
    ...(color !== previous.color && { color }),
    ...(recurrence?.rule !== previous.recurrence?.rule && { recurrence }),
  };
}

/** Returns null when every field is valid. */
export function findEventFieldErrors(fields: EventFields): EventFieldErrors | null {
  const { title, start, end, notes, recurrence } = fields;
  const errors: EventFieldErrors = {};
  if (!eventFieldsSchema.shape.title.safeParse(title).success) {
    errors.title = title.trim() === '' ? 'required' : 'invalid';
  }
  if (end < start) {
    errors.end = 'beforeStart';
  } else if (recurrence !== null && isTooLongToRecur(fields)) {
    errors.end = 'tooLongToRecur';
  }
  if (!eventFieldsSchema.shape.notes.safeParse(notes).success) {
    errors.notes = 'invalid';
  }
  return Object.keys(errors).length > 0 ? errors : null;
}
