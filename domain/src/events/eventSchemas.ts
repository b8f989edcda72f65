import { z } from 'zod';
import {
  colorSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  timeZoneSchema,
} from '../common/fieldSchemas';
import { isValidRecurrenceRule } from './recurrence/recurrenceRule';

export const MAX_EVENT_TITLE_LENGTH = 120;
export const MAX_EVENT_NOTES_LENGTH = 2000;
export const MAX_EXTRA_START_COUNT = 2000;
export const REMINDER_MINUTES = [5, 15, 60, 1440] as const;
export type ReminderMinutes = (typeof REMINDER_MINUTES)[number];

const reminderSchema = z.literal(REMINDER_MINUTES);

const eventBoundarySchema = z.union([instantSchema, localDateSchema], {
  error: 'Expected an ISO 8601 instant or a YYYY-MM-DD date',
});

/**
 * Identifies an occurrence within its series. It is the original date in the series' zone, so that it stays valid
 * when the series' time changes. Only an occurrence at another time of day than the series uses its original instant.
 */
const occurrenceKeySchema = eventBoundarySchema;

export const eventRecurrenceSchema = z.object({
  /** The value of an RFC 5545 RRULE. Null for a series that consists of its own start and `extraStarts`. */
  rule: z
    .string()
    .refine(isValidRecurrenceRule, { error: 'Expected a satisfiable RRULE with a daily or longer period' })
    .nullable(),
  /** The zone whose wall clock the occurrences follow. */
  timeZone: timeZoneSchema,
  /** RDATE values. */
  extraStarts: z.array(occurrenceKeySchema).max(MAX_EXTRA_START_COUNT),
});
export type EventRecurrence = z.output<typeof eventRecurrenceSchema>;

export const eventFieldsSchema = z.object({
  title: createRequiredTextSchema(MAX_EVENT_TITLE_LENGTH),
  start: eventBoundarySchema,
  end: eventBoundarySchema,
  allDay: z.boolean(),
  color: colorSchema,
  notes: createTextSchema(MAX_EVENT_NOTES_LENGTH).nullish(),
  reminderMin: reminderSchema.nullish(),
});

/** The fields in which one occurrence differs from its series. It has all or none of `start`, `end` and `allDay`. */
const eventExceptionSchema = eventFieldsSchema.extend({ isCancelled: z.boolean() }).partial();
export type EventException = z.output<typeof eventExceptionSchema>;

export const EVENT_EXCEPTION_FIELDS = eventFieldsSchema.keyof().options;
export type EventExceptionField = (typeof EVENT_EXCEPTION_FIELDS)[number];

export const eventSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  /** An ISO instant, or a date when `allDay` is true. */
  start: z.string(),
  /** An exclusive ISO instant, or an inclusive date when `allDay` is true. */
  end: z.string(),
  allDay: z.boolean(),
  notes: z.string().nullable(),
  reminderMin: reminderSchema.nullable(),
  color: colorSchema,
  /** Set for a time block: the task that it reserves time for. That task may be deleted or unreadable. */
  taskId: z.string().nullable(),
  /** Set for a series, whose `start` and `end` are those of its first occurrence. */
  recurrence: z
    .object({ rule: z.string().nullable(), timeZone: z.string(), extraStarts: z.array(z.string()) })
    .nullable(),
  /** By occurrence key. An exception has no effect unless `recurrence` produces its occurrence. */
  exceptions: z.record(z.string(), eventExceptionSchema),
  updatedAt: z.string(),
});
export type CalendarEvent = z.output<typeof eventSchema>;

const eventReferenceSchema = z.object({ eventId: idSchema });

const seriesFieldsSchema = eventFieldsSchema.extend({ recurrence: eventRecurrenceSchema.nullish() });

export const eventArgsSchemas = {
  createEvent: eventReferenceSchema.extend({
    ...seriesFieldsSchema.shape,
    taskId: idSchema.nullish(),
    exceptions: z.record(occurrenceKeySchema, eventExceptionSchema).optional(),
  }),
  updateEvent: eventReferenceSchema.extend({
    ...seriesFieldsSchema.partial().shape,
    /** The mutation is rejected unless this event exists too. */
    requiredEventId: idSchema.optional(),
  }),
  updateEventOccurrence: eventReferenceSchema.extend({
    ...eventExceptionSchema.shape,
    occurrenceKey: occurrenceKeySchema,
    /** Fields that return to the value of the series, unless this mutation also sets them. */
    inheritedFields: z.array(z.enum(EVENT_EXCEPTION_FIELDS)).max(EVENT_EXCEPTION_FIELDS.length).optional(),
  }),
  deleteEvent: eventReferenceSchema,
  restoreEvent: eventReferenceSchema,
};
