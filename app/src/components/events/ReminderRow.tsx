import { ALL_DAY_REMINDER_MINUTE, REMINDER_MINUTES, type ReminderMinutes } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { REMINDER_LABELS } from '../../config/eventLabels';
import { useAccountTime } from '../../context/TimeContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { OptionSheet } from '../overlays/OptionSheet';
import { ListRow } from '../rows/ListRow';

interface ReminderRowProps {
  value: ReminderMinutes | null;
  isAllDay: boolean;
  onChange: (value: ReminderMinutes | null) => void;
}

function getReminderLabel(reminderMin: ReminderMinutes | null): string {
  return reminderMin === null ? 'None' : REMINDER_LABELS[reminderMin];
}

const REMINDER_OPTIONS = [null, ...REMINDER_MINUTES].map((value) => ({ value, label: getReminderLabel(value) }));

export function ReminderRow({ value, isAllDay, onChange }: ReminderRowProps): ReactElement {
  const { formatter } = useAccountTime();
  const permission = useNotificationPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasReminder = value !== null;

  function pickReminder(reminderMin: ReminderMinutes | null): void {
    onChange(reminderMin);
    if (reminderMin !== null) {
      permission.requestPermission();
    }
  }

  return (
    <>
      <ListRow
        label="Reminder"
        icon={hasReminder ? 'bell-ring-outline' : 'bell-outline'}
        value={getReminderLabel(value)}
        detail={
          hasReminder && isAllDay ? `Counted from ${formatter.formatMinuteOfDay(ALL_DAY_REMINDER_MINUTE)}` : undefined
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Reminder"
          options={REMINDER_OPTIONS}
          value={value}
          onChange={pickReminder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
