import type { LocalDate, RecurrenceOptions } from '@weeklane/domain';

export interface RecurrenceOptionsProps {
  options: RecurrenceOptions;
  /** In the series' time zone. */
  startDate: LocalDate;
  onChange: (options: RecurrenceOptions) => void;
}
