import { z } from 'zod';
import { boardReferenceSchema } from '../boards/boardSchemas';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from '../common/fieldSchemas';

export const MAX_TASK_TITLE_LENGTH = 140;
export const MAX_TASK_DESCRIPTION_LENGTH = 5000;
export const MAX_ESTIMATE_MINUTES = 60_000;

/** A deleted task or event can be restored for this long, and is then erased. */
export const RESTORE_PERIOD_DAYS = 30;

export const TASK_STATUSES = ['todo', 'in_progress', 'review', 'done'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const TASK_PRIORITIES = ['low', 'medium', 'high', 'urgent'] as const;
export type TaskPriority = (typeof TASK_PRIORITIES)[number];

export const taskStatusSchema = z.enum(TASK_STATUSES);
const taskPrioritySchema = z.enum(TASK_PRIORITIES);

export const RECURRENCE_FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type RecurrenceFrequency = (typeof RECURRENCE_FREQUENCIES)[number];

const taskRecurrenceSchema = z.object({
  frequency: z.enum(RECURRENCE_FREQUENCIES),
  /** The zone in which the due time stays the same, whichever member completes the task. */
  timeZone: z.string(),
  /** The day to return to after a shorter month has clamped the due date. */
  dayOfMonth: z.int().min(1).max(31).optional(),
});
export type TaskRecurrence = z.output<typeof taskRecurrenceSchema>;

export const taskSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  status: taskStatusSchema,
  position: z.number(),
  priority: taskPrioritySchema,
  assigneeId: z.string().nullable(),
  dueAt: z.string().nullable(),
  estimateMinutes: z.number().nullable(),
  recurrence: taskRecurrenceSchema.nullable(),
  /** The task that the first completion created. It stays set when that task is deleted or this one is reopened. */
  successorId: z.string().nullable(),
  completedAt: z.string().nullable(),
  completedBy: z.string().nullable(),
  createdBy: z.string(),
  updatedAt: z.string(),
});
export type Task = z.output<typeof taskSchema>;

/** `fromValue` and `toValue` hold a status, a user id or an instant, depending on `kind`. */
export const activitySchema = z.object({
  id: z.string(),
  boardId: z.string(),
  taskId: z.string(),
  actorId: z.string(),
  kind: z.enum(['created', 'status', 'assigned', 'due']),
  fromValue: z.string().nullable(),
  toValue: z.string().nullable(),
  at: z.string(),
});
export type Activity = z.output<typeof activitySchema>;

export const taskReferenceSchema = boardReferenceSchema.extend({ taskId: idSchema });

const taskTitleSchema = createRequiredTextSchema(MAX_TASK_TITLE_LENGTH);

const taskChangesSchema = taskReferenceSchema.extend({
  title: taskTitleSchema.optional(),
  description: createTextSchema(MAX_TASK_DESCRIPTION_LENGTH).nullish(),
  priority: taskPrioritySchema.optional(),
  assigneeId: idSchema.nullish(),
  dueAt: instantSchema.nullish(),
  estimateMinutes: z.int().min(1).max(MAX_ESTIMATE_MINUTES).nullish(),
  recurrence: taskRecurrenceSchema.extend({ timeZone: timeZoneSchema }).nullish(),
});

const taskMoveSchema = taskReferenceSchema.extend({
  status: taskStatusSchema,
  previousTaskId: idSchema.nullish(),
  nextTaskId: idSchema.nullish(),
});

export const taskArgsSchemas = {
  createTask: taskChangesSchema.extend({ title: taskTitleSchema, status: taskStatusSchema.optional() }),
  updateTask: taskChangesSchema,
  moveTask: taskMoveSchema,
  reorderTask: taskMoveSchema,
  deleteTask: taskReferenceSchema,
  restoreTask: taskReferenceSchema,
};
