import {
  moveEventStart,
  toggleAllDay,
  type EventFieldErrors,
  type LocalDateTime,
  type LocalEventTimes,
} from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EVENT_ERROR_MESSAGES } from '../../config/eventLabels';
import { useAccountTime } from '../../context/TimeContext';
import { spacing } from '../../styles/tokens';
import { ChipRow } from '../controls/ChipRow';
import { FieldError } from '../forms/FieldError';
import { Section } from '../layout/Section';
import { DateTimeChip } from '../pickers/DateTimeChip';
import { Text } from '../primitives/Text';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';
import { TimeZoneNote } from './TimeZoneNote';

interface DateTimeRowProps {
  label: string;
  value: LocalDateTime;
  hasTime: boolean;
  isInvalid?: boolean;
  onChange: (value: LocalDateTime) => void;
}

interface EventTimeFieldsProps {
  times: LocalEventTimes;
  endError: EventFieldErrors['end'];
  onChange: (times: LocalEventTimes) => void;
}

function DateTimeRow({ label, value, hasTime, isInvalid, onChange }: DateTimeRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text color={isInvalid ? 'danger' : 'onSurface'}>{label}</Text>
      <ChipRow>
        <DateTimeChip label={`${label} date`} mode="date" value={value} onChange={onChange} />
        {hasTime && <DateTimeChip label={`${label} time`} mode="time" value={value} onChange={onChange} />}
      </ChipRow>
    </View>
  );
}

export function EventTimeFields({ times, endError, onChange }: EventTimeFieldsProps): ReactElement {
  const { timeZone } = useAccountTime();
  const hasTime = !times.allDay;
  return (
    <Section label="When">
      <RowGroup>
        <SwitchRow label="All day" value={times.allDay} onChange={() => onChange(toggleAllDay(times))} />
        <DateTimeRow
          label="Start"
          value={times.start}
          hasTime={hasTime}
          onChange={(start) => onChange(moveEventStart(times, start, timeZone))}
        />
        <DateTimeRow
          label="End"
          value={times.end}
          hasTime={hasTime}
          isInvalid={endError !== undefined}
          onChange={(end) => onChange({ ...times, end })}
        />
      </RowGroup>
      <FieldError message={endError && EVENT_ERROR_MESSAGES.end[endError]} />
      {hasTime && <TimeZoneNote />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
