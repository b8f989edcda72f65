import { MAX_ESTIMATE_MINUTES } from '../tasks/taskSchemas';
import { MINUTES_PER_HOUR } from '../time/durations';

export const ESTIMATE_PRESET_MINUTES = [15, 30, 60, 120, 240, 480];

const DECIMAL_PATTERN = /^\d*[.,]?\d*$/;

function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text.trim()) ? Number(text.replace(',', '.')) : Number.NaN;
}

/** An empty text is 0. Returns null unless the total is from 1 to MAX_ESTIMATE_MINUTES. */
export function parseEstimateMinutes(hourText: string, minuteText: string): number | null {
  const minuteCount = Math.round(parseDecimal(hourText) * MINUTES_PER_HOUR + parseDecimal(minuteText));
  return minuteCount >= 1 && minuteCount <= MAX_ESTIMATE_MINUTES ? minuteCount : null;
}
