import { eventFieldsSchema, type CalendarEvent } from './eventSchemas';
import { toEventTimes, toLocalEventTimes, type LocalEventTimes } from './localEventTimes';

/** The fields of an event that its owner edits. */
export type EventFields = Pick<CalendarEvent, 'title' | 'start' | 'end' | 'allDay' | 'notes' | 'reminderMin' | 'color'>;

export interface EventFormValues extends Pick<EventFields, 'title' | 'reminderMin' | 'color'> {
  times: LocalEventTimes;
  notes: string;
}

export interface EventFieldErrors {
  title?: 'required' | 'invalid';
  end?: 'beforeStart';
  notes?: 'invalid';
}

export const NEW_EVENT_DEFAULTS = { notes: null, reminderMin: null, color: 'green' } satisfies Partial<EventFields>;

export function toEventFormValues(fields: EventFields, timeZone: string): EventFormValues {
  const { title, notes, reminderMin, color } = fields;
  return { title, times: toLocalEventTimes(fields, timeZone), notes: notes ?? '', reminderMin, color };
}

export function toEventFields(values: EventFormValues, timeZone: string): EventFields {
  const { title, times, notes, reminderMin, color } = values;
  return { title: title.trim(), ...toEventTimes(times, timeZone), notes: notes.trim() || null, reminderMin, color };
}

/** `start`, `end` and `allDay` merge as one field, so the result has all three or none of them. */
export function getChangedEventFields(previous: EventFields, next: EventFields): Partial<EventFields> {
  const { title, start, end, allDay, notes, reminderMin, color } = next;
  const hasNewTimes = start !== previous.start || end !== previous.end;
  return {
    ...(title !== previous.title && { title }),
    ...(hasNewTimes && { start, end, allDay }),
    ...(notes !== previous.notes && { notes }),
    ...(reminderMin !== previous.reminderMin && { reminderMin }),
    ...(color !== previous.color && { color }),
  };
}

/** Returns null when every field is valid. */
export function findEventFieldErrors({ title, start, end, notes }: EventFields): EventFieldErrors | null {
  const errors: EventFieldErrors = {};
  if (!eventFieldsSchema.shape.title.safeParse(title).success) {
    errors.title = title.trim() === '' ? 'required' : 'invalid';
  }
  if (end < start) {
    errors.end = 'beforeStart';
  }
  if (!eventFieldsSchema.shape.notes.safeParse(notes).success) {
    errors.notes = 'invalid';
  }
  return Object.keys(errors).length > 0 ? errors : null;
}
