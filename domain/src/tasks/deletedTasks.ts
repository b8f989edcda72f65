import { z } from 'zod';
import { DAY_MS } from '../time/durations';
import { RESTORE_PERIOD_DAYS, taskSchema } from './taskSchemas';

export const deletedTaskListSchema = z.array(taskSchema.extend({ deletedAt: z.string() }));
export type DeletedTask = z.output<typeof deletedTaskListSchema>[number];

/** Rounds up, so the result is from 1 to RESTORE_PERIOD_DAYS even if `now` comes from an inaccurate clock. */
export function countRestorableDays(deletedAt: string, now: string): number {
  const elapsedDayCount = Math.max(0, Math.floor((Date.parse(now) - Date.parse(deletedAt)) / DAY_MS));
  return Math.max(1, RESTORE_PERIOD_DAYS - elapsedDayCount);
}
