import { MINUTES_PER_HOUR } from '@weeklane/domain';

/** "45 min", "2 h", "1 h 30 min". */
export function formatDuration(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const remainingMinutes = minuteCount % MINUTES_PER_HOUR;
  if (hourCount === 0) {
    return `${remainingMinutes} min`;
  }
  return remainingMinutes === 0 ? `${hourCount} h` : `${hourCount} h ${remainingMinutes} min`;
}
