import { MINUTES_PER_DAY } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAccountTime } from '../../context/TimeContext';
import { useWorkingHoursForm } from '../../hooks/planner/useWorkingHoursForm';
import { Button } from '../controls/Button';
import { WeekdayToggles } from '../controls/WeekdayToggles';
import { FieldError } from '../forms/FieldError';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../primitives/Text';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

export function WorkingHoursSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { DateTimePicker } = useServices();
  const { today, formatter } = useAccountTime();
  const { workingHours, errorMessage, toggleWeekday, changeStart, changeEnd } = useWorkingHoursForm();
  const [editedField, setEditedField] = useState<'startMinute' | 'endMinute' | null>(null);
  const changeEditedField = editedField === 'startMinute' ? changeStart : changeEnd;

  return (
    <>
      <Sheet title="Working hours" action={<Button label="OK" variant="link" onPress={onClose} />} onClose={onClose}>
        <Text color="onSurfaceVariant">Weeklane suggests time for your tasks only within these hours.</Text>
        <WeekdayToggles selectedWeekdays={workingHours.weekdays} onToggle={toggleWeekday} />
        <RowGroup>
          <ListRow
            label="Start"
            icon="weather-sunset-up"
            value={formatter.formatMinuteOfDay(workingHours.startMinute)}
            onPress={() => setEditedField('startMinute')}
          />
          <ListRow
            label="End"
            icon="weather-sunset-down"
            value={formatter.formatMinuteOfDay(workingHours.endMinute)}
            onPress={() => setEditedField('endMinute')}
          />
        </RowGroup>
        <FieldError message={errorMessage} />
      </Sheet>
      {editedField && (
        <DateTimePicker
          mode="time"
          value={{ date: today, minuteOfDay: workingHours[editedField] % MINUTES_PER_DAY }}
          onPick={({ minuteOfDay }) => changeEditedField(minuteOfDay)}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
