import { addMonthsToDate, MAX_RECURRENCE_COUNT, type RecurrenceEnd, type RecurrenceFrequency } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { formatCount } from '../../services/formatting/formatCount';
import { SegmentedControl } from '../controls/SegmentedControl';
import { DateTimeRow } from '../events/DateTimeRow';
import { FieldError } from '../forms/FieldError';
import { Section } from '../layout/Section';
import { RowGroup } from '../rows/RowGroup';
import type { RecurrenceOptionsProps } from './RecurrenceOptionsProps';
import { StepperRow } from './StepperRow';

const END_KIND_OPTIONS: { value: RecurrenceEnd['kind']; label: string }[] = [
  { value: 'never', label: 'No end' },
  { value: 'date', label: 'On a date' },
  { value: 'count', label: 'After' },
];

const DEFAULT_COUNT = 10;
const DEFAULT_DURATION_MONTHS: Record<RecurrenceFrequency, number> = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };

export function RecurrenceEndFields({ options, startDate, onChange }: RecurrenceOptionsProps): ReactElement {
  const { end, frequency } = options;
  const defaultEnds: Record<RecurrenceEnd['kind'], RecurrenceEnd> = {
    never: { kind: 'never' },
    date: { kind: 'date', date: addMonthsToDate(startDate, DEFAULT_DURATION_MONTHS[frequency]) },
    count: { kind: 'count', count: DEFAULT_COUNT },
  };

  function setEnd(nextEnd: RecurrenceEnd): void {
    onChange({ ...options, end: nextEnd });
  }

  return (
    <Section label="Ends">
      <SegmentedControl
        label="Ends"
        options={END_KIND_OPTIONS}
        value={end.kind}
        onChange={(kind) => setEnd(kind === end.kind ? end : defaultEnds[kind])}
      />
      {end.kind === 'date' && (
        <>
          <RowGroup>
            <DateTimeRow
              label="Last day"
              hasTime={false}
              value={{ date: end.date, minuteOfDay: 0 }}
              onChange={({ date }) => setEnd({ kind: 'date', date })}
            />
          </RowGroup>
          <FieldError message={end.date < startDate ? 'That is before the event starts, so it won’t repeat.' : null} />
        </>
      )}
      {end.kind === 'count' && (
        <RowGroup>
          <StepperRow
            label={`After ${formatCount(end.count, 'time')}`}
            pluralNoun="times"
            value={end.count}
            maxValue={MAX_RECURRENCE_COUNT}
            onChange={(count) => setEnd({ kind: 'count', count })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
