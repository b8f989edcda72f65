import {
  getDayOfMonth,
  listMonthlyModes,
  MAX_RECURRENCE_INTERVAL,
  resolveMonthlyMode,
  resolveWeekdays,
  toggleRecurrenceWeekday,
} from '@weeklane/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FREQUENCY_UNITS } from '../../config/eventLabels';
import { useAccountTime } from '../../context/TimeContext';
import { WeekdayToggles } from '../controls/WeekdayToggles';
import { OptionRow } from '../rows/OptionRow';
import { RowGroup } from '../rows/RowGroup';
import { describeInterval, describeMonthlyMode } from './describeRecurrence';
import type { RecurrenceOptionsProps } from './RecurrenceOptionsProps';
import { StepperRow } from './StepperRow';

const MIN_DAYS_PER_MONTH = 28;

function MonthlyModeOptions({ options, startDate, onChange }: RecurrenceOptionsProps): ReactElement {
  const { formatter } = useAccountTime();
  const isMissingInSomeMonths = getDayOfMonth(startDate) > MIN_DAYS_PER_MONTH;
  return (
    <View role="radiogroup" aria-label="Day of the month">
      {listMonthlyModes(startDate).map((monthlyMode) => (
        <OptionRow
          key={monthlyMode}
          label={describeMonthlyMode(monthlyMode, startDate, formatter)}
          detail={monthlyMode === 'date' && isMissingInSomeMonths ? 'Skips months without that day' : undefined}
          isSelected={monthlyMode === resolveMonthlyMode(options, startDate)}
          onPress={() => onChange({ ...options, monthlyMode })}
        />
      ))}
    </View>
  );
}

export function RecurrencePatternFields(props: RecurrenceOptionsProps): ReactElement {
  const { options, startDate, onChange } = props;
  return (
    <RowGroup>
      <StepperRow
        label={describeInterval(options.frequency, options.interval)}
        pluralNoun={`${FREQUENCY_UNITS[options.frequency]}s`}
        value={options.interval}
        maxValue={MAX_RECURRENCE_INTERVAL}
        onChange={(interval) => onChange({ ...options, interval })}
      />
      {options.frequency === 'weekly' && (
        <WeekdayToggles
          selectedWeekdays={resolveWeekdays(options, startDate)}
          onToggle={(isoWeekday) => onChange(toggleRecurrenceWeekday(options, isoWeekday, startDate))}
        />
      )}
      {options.frequency === 'monthly' && <MonthlyModeOptions {...props} />}
    </RowGroup>
  );
}
