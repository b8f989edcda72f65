import type { ColorKey, MutationArgs, TaskStatus } from '@weeklane/domain';
import type { LoginName } from './testLogins';

/** Days from today, and a wall-clock time as HH:MM. */
export type SeedTime = [dayOffset: number, time: string];

export interface SeedTask extends Pick<MutationArgs['createTask'], 'title' | 'description' | 'priority'> {
  status: TaskStatus;
  assignee?: LoginName;
  due?: SeedTime;
  checklist?: Record<string, boolean>;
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
}
