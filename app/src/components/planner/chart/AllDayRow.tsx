import type { DayAvailability } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../../context/ThemeContext';
import { useAccountTime } from '../../../context/TimeContext';
import type { Theme } from '../../../styles/theme';
import { MIN_TOUCH_TARGET, spacing } from '../../../styles/tokens';
import { Button } from '../../controls/Button';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';

/** All-day events take no time by themselves, so the row offers to exclude a working day that has one. */
export function AllDayRow({ day, onToggle }: { day: DayAvailability; onToggle: () => void }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { formatter } = useAccountTime();
  const actionLabel = day.isExcluded ? 'Include' : 'Leave out';
  return (
    <View style={styles.row}>
      <Icon name="calendar-star" size={18} />
      <Text variant="detail" color="onSurfaceVariant" style={styles.titles}>
        <Text variant="detailStrong">{formatter.formatRelativeDate(day.date)}</Text> · {day.allDayTitles.join(', ')}
      </Text>
      {day.workingMinutes > 0 && (
        <Button
          variant="link"
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${formatter.formatWeekday(day.date)}`}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: MIN_TOUCH_TARGET,
      marginBottom: -spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.surfaceVariant,
    },
    titles: { flex: 1, paddingVertical: spacing.sm },
  });
}
