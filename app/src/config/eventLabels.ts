import {
  MAX_EVENT_NOTES_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  type RecurrenceFrequency,
  type ReminderMinutes,
} from '@weeklane/domain';
import { getErrorMessage } from './errorMessages';

export const REMINDER_LABELS: Record<ReminderMinutes, string> = {
  5: '5 min before',
  15: '15 min before',
  60: '1 h before',
  1440: '1 day before',
};

/** The user's words for each value of EventFieldErrors. */
export const EVENT_ERROR_MESSAGES = {
  title: {
    required: 'Give the event a title.',
    invalid: `Use up to ${MAX_EVENT_TITLE_LENGTH} characters of plain text.`,
  },
  end: { beforeStart: getErrorMessage('end_before_start'), tooLongToRecur: 'A repeating event can last up to a year.' },
  notes: { invalid: `Use up to ${MAX_EVENT_NOTES_LENGTH} characters of plain text.` },
};

export const NO_RECURRENCE_LABEL = 'Never';

export const FREQUENCY_LABELS: Record<RecurrenceFrequency, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

export const FREQUENCY_UNITS: Record<RecurrenceFrequency, string> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};
