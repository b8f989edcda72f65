import type { LocalDateTime } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAccountTime } from '../../context/TimeContext';
import { Chip } from '../controls/Chip';

interface DateTimeChipProps {
  /** Names the field for screen readers, such as "Start time". */
  label: string;
  mode: 'date' | 'time';
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
}

/** Shows the date or the time of `value`, and opens the system picker for it. */
export function DateTimeChip({ label, mode, value, onChange }: DateTimeChipProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { formatter } = useAccountTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText =
    formatter.findRelativeDayName(value.date) ??
    `${formatter.formatShortWeekday(value.date)} ${formatter.formatShortDate(value.date)}`;
  const valueText = mode === 'date' ? dateText : formatter.formatMinuteOfDay(value.minuteOfDay);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <Chip
        label={valueText}
        accessibilityLabel={`${label}, ${valueText}`}
        icon={mode === 'date' ? 'calendar' : 'clock-outline'}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <DateTimePicker mode={mode} value={value} onPick={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
