import type { ColorKey, MutationArgs, RecurrenceFrequency, TaskStatus } from '@weeklane/domain';
import type { LoginName } from './testLogins';

/** Days from today, and a wall-clock time as HH:MM. With the unit `workdays` the offset skips weekends. */
export type SeedTime = [dayOffset: number, time: string, unit?: 'workdays'];

interface SeedComment {
  author: LoginName;
  /** Mentioned at the start of `text`. */
  mention?: LoginName;
  text: string;
  time: SeedTime;
}

export interface SeedTask extends Pick<MutationArgs['createTask'], 'title' | 'description' | 'priority'> {
  status: TaskStatus;
  assignee?: LoginName;
  due?: SeedTime;
  estimateMinutes?: number;
  /** Adds today's remaining working hours to the estimate, so that the task is at risk at any time of seeding. */
  isAtRisk?: boolean;
  frequency?: RecurrenceFrequency;
  checklist?: Record<string, boolean>;
  comments?: SeedComment[];
  /** A time block in the assignee's calendar. */
  block?: { start: SeedTime; durationMinutes: number };
}

export interface SeedBoard {
  name: string;
  color: ColorKey;
  owner: LoginName;
  members: LoginName[];
  openTasks: SeedTask[];
  /** Completed over the last weeks, by the members in turn. */
  completedTitles: string[];
  isArchived?: boolean;
}

export interface SeedEvent extends Pick<MutationArgs['createEvent'], 'title' | 'color' | 'notes' | 'reminderMin'> {
  start: SeedTime;
  /** Null for an all-day event. */
  durationMinutes: number | null;
  recurrenceRule?: string;
}
