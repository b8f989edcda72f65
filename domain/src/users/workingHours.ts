import { z } from 'zod';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/durations';

const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY);

/** Wall-clock time in the account's time zone. Monday is weekday 1, and `endMinute` is exclusive. */
export const workingHoursSchema = z
  .object({
    weekdays: z.array(z.int().min(1).max(DAYS_PER_WEEK)).max(DAYS_PER_WEEK),
    startMinute: minuteOfDaySchema,
    endMinute: minuteOfDaySchema,
  })
  .refine(({ startMinute, endMinute }) => startMinute < endMinute, { error: 'Expected startMinute below endMinute' });
export type WorkingHours = z.output<typeof workingHoursSchema>;

export const DEFAULT_WORKING_HOURS: WorkingHours = {
  weekdays: [1, 2, 3, 4, 5],
  startMinute: 9 * MINUTES_PER_HOUR,
  endMinute: 17 * MINUTES_PER_HOUR,
};

/** A `startMinute` at or after the end moves the end too, keeping the length as far as the day allows. */
export function moveWorkingHoursStart(workingHours: WorkingHours, startMinute: number): WorkingHours {
  if (startMinute < workingHours.endMinute) {
    return { ...workingHours, startMinute };
  }
  const lengthMinutes = workingHours.endMinute - workingHours.startMinute;
  return { ...workingHours, startMinute, endMinute: Math.min(startMinute + lengthMinutes, MINUTES_PER_DAY) };
}
