import {
  addDaysToDate,
  getDefaultDueDateTime,
  getInitialDueDateTime,
  getNextMonday,
  toInstant,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import type { DateTimePickerProps } from '../../services/device/DateTimePickerProps';
import type { IconName } from '../../styles/icons';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { ListRow } from '../rows/ListRow';
import { OptionRow } from '../rows/OptionRow';
import { RowGroup } from '../rows/RowGroup';
import type { TaskSheetProps } from './TaskSheetProps';

interface DatePreset {
  label: string;
  icon: IconName;
  date: LocalDate;
}

/** On a Sunday, the next Monday is tomorrow and is listed once. */
function listPresets(today: LocalDate): DatePreset[] {
  const tomorrow = addDaysToDate(today, 1);
  const nextMonday = getNextMonday(today);
  const presets: DatePreset[] = [
    { label: 'Today', icon: 'calendar-today', date: today },
    { label: 'Tomorrow', icon: 'weather-sunset-up', date: tomorrow },
  ];
  if (nextMonday !== tomorrow) {
    presets.push({ label: 'Next Monday', icon: 'calendar-arrow-right', date: nextMonday });
  }
  return presets;
}

/** A preset keeps the task's time of day and closes the sheet. The date and time pickers leave it open. */
export function DueDateSheet({ task, onClose }: TaskSheetProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { today, timeZone, formatter } = useAccountTime();
  const localNow = toLocalDateTime(useNow(), timeZone);
  const { updateTask } = useTaskActions(task);
  const [pickerMode, setPickerMode] = useState<DateTimePickerProps['mode'] | null>(null);
  const hasDueDate = task.dueAt !== null;
  const dueDateTime = getInitialDueDateTime(task.dueAt, today, timeZone);

  function saveDueDate(dateTime: LocalDateTime | null): void {
    const dueAt = dateTime && toInstant(dateTime, timeZone);
    if (dueAt !== task.dueAt) {
      updateTask({ dueAt });
    }
  }

  function saveDueDateAndClose(dateTime: LocalDateTime | null): void {
    onClose();
    saveDueDate(dateTime);
  }

  function applyPreset(date: LocalDate): void {
    saveDueDateAndClose(hasDueDate ? { ...dueDateTime, date } : getDefaultDueDateTime(date, localNow));
  }

  return (
    <>
      <Sheet
        title="Due date"
        action={
          hasDueDate && (
            <Button
              label="Clear"
              accessibilityLabel="Clear due date"
              variant="link"
              onPress={() => saveDueDateAndClose(null)}
            />
          )
        }
        onClose={onClose}
      >
        <View role="radiogroup">
          {listPresets(today).map(({ label, icon, date }) => (
            <OptionRow
              key={label}
              label={label}
              icon={icon}
              detail={formatter.formatLongDate(date)}
              isSelected={hasDueDate && date === dueDateTime.date}
              onPress={() => applyPreset(date)}
            />
          ))}
        </View>
        <RowGroup>
          <ListRow
            label="Date"
            value={hasDueDate ? formatter.formatLongDate(dueDateTime.date) : 'Pick a date'}
            onPress={() => setPickerMode('date')}
          />
          <ListRow
            label="Time"
            value={formatter.formatMinuteOfDay(dueDateTime.minuteOfDay)}
            onPress={() => setPickerMode('time')}
          />
        </RowGroup>
      </Sheet>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={dueDateTime}
          onPick={saveDueDate}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
