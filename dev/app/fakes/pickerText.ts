import type { DateTimePickerProps } from '@weeklane/app/src/services/device/DateTimePickerProps';
import { MINUTE_MS, parseMinuteOfDay, type LocalDateTime } from '@weeklane/domain';

/** Returns YYYY-MM-DD or HH:MM. */
export function formatPickerText({ mode, value }: DateTimePickerProps): string {
  return mode === 'date' ? value.date : new Date(value.minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

export function parsePickerText({ mode, value }: DateTimePickerProps, text: string): LocalDateTime {
  if (!text) {
    return value;
  }
  return mode === 'date' ? { ...value, date: text } : { ...value, minuteOfDay: parseMinuteOfDay(text) };
}
