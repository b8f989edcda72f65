import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { TimelineTime } from './TimelineTime';

export function CurrentTimeLine({ minuteOfDay }: { minuteOfDay: number }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const timeText = useAccountTime().formatter.formatMinuteOfDay(minuteOfDay);
  return (
    <View accessible aria-label={`Now, ${timeText}`} style={styles.row}>
      <TimelineTime text={timeText} color="danger" />
      <View style={styles.marker} />
      <View style={styles.line} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
    marker: { width: 8, height: 8, marginLeft: 2, borderRadius: radius.full, backgroundColor: colors.danger },
    line: { flex: 1, height: 2, backgroundColor: colors.danger },
  });
}
