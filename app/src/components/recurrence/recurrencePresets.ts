import { DEFAULT_RECURRENCE_OPTIONS, type RecurrenceDraft, type RecurrenceOptions } from '@weeklane/domain';
import { FREQUENCY_LABELS, NO_RECURRENCE_LABEL } from '../../config/eventLabels';

export const RECURRENCE_PRESETS = ['never', 'daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;
type RecurrencePreset = (typeof RECURRENCE_PRESETS)[number];

export const PRESET_LABELS = {
  ...FREQUENCY_LABELS,
  never: NO_RECURRENCE_LABEL,
  weekdays: 'Weekdays',
  custom: 'Custom',
};

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function getSelectedPreset({ recurrence, options }: RecurrenceDraft): RecurrencePreset | 'custom' {
  if (options === null) {
    return recurrence === null ? 'never' : 'custom';
  }
  const isWeekdays = options.frequency === 'weekly' && options.weekdays.join() === MONDAY_TO_FRIDAY.join();
  return isWeekdays ? 'weekdays' : options.frequency;
}

/** Keeps only the end of `previousOptions`. */
export function buildPresetOptions(
  preset: RecurrencePreset,
  previousOptions: RecurrenceOptions | null,
): RecurrenceOptions | null {
  if (preset === 'never') {
    return null;
  }
  const options = { ...DEFAULT_RECURRENCE_OPTIONS, end: (previousOptions ?? DEFAULT_RECURRENCE_OPTIONS).end };
  return preset === 'weekdays'
    ? { ...options, frequency: 'weekly', weekdays: MONDAY_TO_FRIDAY }
    : { ...options, frequency: preset };
}
