import { countMinutesBetween, toLocalDate, type InstantRange, type LocalDate, type WeekPlan } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../../context/ThemeContext';
import { useAccountTime } from '../../../context/TimeContext';
import { useIsLargeFontScale } from '../../../hooks/layout/useIsLargeFontScale';
import { useExcludedDates } from '../../../hooks/planner/useExcludedDates';
import { formatDuration } from '../../../services/formatting/formatDuration';
import type { Theme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { Text } from '../../primitives/Text';
import { AllDayRow } from './AllDayRow';
import { ChartLegend } from './ChartLegend';
import { DayBar } from './DayBar';

interface LoadChartProps {
  plan: WeekPlan;
  selectedSlots: InstantRange[];
}

/** ["4 h of work", "27 h free"]. */
function listLoadPhrases({ days, remainingMinutes, freeMinutes }: WeekPlan): string[] {
  const blockedMinutes = days.reduce((total, day) => total + day.blockedMinutes, 0);
  const freeText = `${freeMinutes === 0 ? '0 h' : formatDuration(freeMinutes)} free`;
  if (remainingMinutes > 0) {
    return [`${formatDuration(remainingMinutes)} ${blockedMinutes > 0 ? 'to plan' : 'of work'}`, freeText];
  }
  return blockedMinutes > 0 ? [`${formatDuration(blockedMinutes)} blocked`, freeText] : [freeText];
}

function sumSlotMinutes(slots: InstantRange[], date: LocalDate, timeZone: string): number {
  return slots
    .filter(({ start }) => toLocalDate(start, timeZone) === date)
    .reduce((total, { start, end }) => total + countMinutesBetween(start, end), 0);
}

export function LoadChart({ plan, selectedSlots }: LoadChartProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = useAccountTime();
  const { toggleDate } = useExcludedDates();
  const phraseSeparator = useIsLargeFontScale() ? ',\n' : ', ';
  const workingDays = plan.days.filter((day) => day.workingMinutes > 0);
  const scaleMinutes = Math.max(...plan.days.map((day) => day.workingMinutes));

  return (
    <View style={styles.card}>
      <Text variant="section" role="heading">
        {listLoadPhrases(plan).join(phraseSeparator)}
      </Text>
      {workingDays.length > 0 && (
        <>
          <View style={styles.bars}>
            {workingDays.map((day) => (
              <DayBar
                key={day.date}
                day={day}
                suggestedMinutes={sumSlotMinutes(selectedSlots, day.date, timeZone)}
                scaleMinutes={scaleMinutes}
                onToggle={() => toggleDate(day.date)}
              />
            ))}
          </View>
          <ChartLegend />
        </>
      )}
      {plan.days
        .filter((day) => day.allDayTitles.length > 0)
        .map((day) => (
          <AllDayRow key={day.date} day={day} onToggle={() => toggleDate(day.date)} />
        ))}
    </View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: {
      ...card,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.large,
    },
    bars: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  });
}
