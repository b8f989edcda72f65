import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { MINUTES_PER_HOUR, type LocalDateTime } from '@weeklane/domain';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import type { DateTimePickerProps } from '../../services/device/DateTimePickerProps';
import { PickerDialog } from './PickerDialog';

type PickerMode = DateTimePickerProps['mode'];

const MONDAY = 1;

/**
 * The native pickers work in the device's time zone. A date is passed at noon and a time on a fixed day without
 * a clock change, so every wall-clock value exists in that zone whatever the account's zone is.
 */
function toPickerDate(mode: PickerMode, { date, minuteOfDay }: LocalDateTime): Date {
  return mode === 'date' ? parseISO(`${date}T12:00`) : new Date(2025, 0, 15, 0, minuteOfDay);
}

function mergePickedDate(mode: PickerMode, value: LocalDateTime, pickedDate: Date): LocalDateTime {
  return mode === 'date'
    ? { ...value, date: lightFormat(pickedDate, 'yyyy-MM-dd') }
    : { ...value, minuteOfDay: pickedDate.getHours() * MINUTES_PER_HOUR + pickedDate.getMinutes() };
}

function AndroidDateTimePicker({ mode, value, onPick, onClose }: DateTimePickerProps): null {
  const { deviceSettings } = useAccountTime();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      is24Hour: deviceSettings.uses24HourClock,
      firstDayOfWeek: MONDAY,
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_event, pickedDate) => {
        onPick(mergePickedDate(mode, value, pickedDate));
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <PickerDialog {...props} value={value}>
      <NativeDateTimePicker
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={toPickerDate(props.mode, value)}
        onValueChange={(_event, pickedDate) => setValue(mergePickedDate(props.mode, value, pickedDate))}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
    </PickerDialog>
  );
}

export const SystemDateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
