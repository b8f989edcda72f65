import type { LocalDate } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';

interface TimelineDayHeaderProps {
  date: LocalDate;
  isEmpty: boolean;
  /** True for the copy that stays at the top of the list. Screen readers skip it. */
  isStickyCopy: boolean;
}

export function TimelineDayHeader({ date, isEmpty, isStickyCopy }: TimelineDayHeaderProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { formatter, today } = useAccountTime();
  const isToday = date === today;
  const weekdayColor = isEmpty ? 'onSurfaceVariant' : 'onSurface';
  const label = [formatter.formatLongDate(date), isToday && 'today', isEmpty && 'nothing planned']
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible role="heading" aria-label={label} aria-hidden={isStickyCopy} style={styles.header}>
      <Text variant={isEmpty ? 'body' : 'cardTitle'} color={isToday ? 'accent' : weekdayColor}>
        {formatter.formatWeekday(date)}
      </Text>
      <Text variant="detail" color="onSurfaceVariant" style={styles.date}>
        {formatter.formatShortDate(date)}
        {isToday && ' · Today'}
      </Text>
      {isEmpty && (
        <Text variant="detail" color="onSurfaceVariant">
          Nothing planned
        </Text>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      backgroundColor: colors.background,
    },
    date: { flexGrow: 1 },
  });
}
