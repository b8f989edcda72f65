import { z } from 'zod';
import {
  colorSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from '../common/fieldSchemas';

export const MAX_EVENT_TITLE_LENGTH = 120;
export const MAX_EVENT_NOTES_LENGTH = 2000;
export const REMINDER_MINUTES = [5, 15, 60, 1440] as const;
export type ReminderMinutes = (typeof REMINDER_MINUTES)[number];

const reminderSchema = z.literal(REMINDER_MINUTES);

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
  updatedAt: z.string(),
});
export type CalendarEvent = z.output<typeof eventSchema>;

const eventBoundarySchema = z.union([instantSchema, localDateSchema], {
  error: 'Expected an ISO 8601 instant or a YYYY-MM-DD date',
});

export const eventFieldsSchema = z.object({
  title: createRequiredTextSchema(MAX_EVENT_TITLE_LENGTH),
  start: eventBoundarySchema,
  end: eventBoundarySchema,
  allDay: z.boolean(),
  color: colorSchema,
  notes: createTextSchema(MAX_EVENT_NOTES_LENGTH).nullish(),
  reminderMin: reminderSchema.nullish(),
});

const eventReferenceSchema = z.object({ eventId: idSchema });

export const eventArgsSchemas = {
  createEvent: eventReferenceSchema.extend({ ...eventFieldsSchema.shape, taskId: idSchema.nullish() }),
  updateEvent: eventReferenceSchema.extend(eventFieldsSchema.partial().shape),
  deleteEvent: eventReferenceSchema,
  restoreEvent: eventReferenceSchema,
};
