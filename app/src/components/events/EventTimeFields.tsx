import { moveEventStart, toggleAllDay, type EventFieldErrors, type LocalEventTimes } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { EVENT_ERROR_MESSAGES } from '../../config/eventLabels';
import { useAccountTime } from '../../context/TimeContext';
import { FieldError } from '../forms/FieldError';
import { Section } from '../layout/Section';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';
import { DateTimeRow } from './DateTimeRow';
import { TimeZoneNote } from './TimeZoneNote';

interface EventTimeFieldsProps {
  times: LocalEventTimes;
  endError: EventFieldErrors['end'];
  onChange: (times: LocalEventTimes) => void;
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
