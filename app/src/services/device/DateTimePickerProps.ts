import type { LocalDateTime } from '@weeklane/domain';

/** A picker is open while it is mounted. It edits wall-clock values, so the device's time zone plays no part. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: LocalDateTime;
  /** Receives `value` with the part that `mode` names replaced. `onClose` follows. */
  onPick: (value: LocalDateTime) => void;
  onClose: () => void;
}
