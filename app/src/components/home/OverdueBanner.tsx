import { useNavigation } from '@react-navigation/native';
import { countOverdueDeadlines } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useNow } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
import { formatCount } from '../../services/formatting/formatCount';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

/** Unlike a Banner, it is one button. */
export function OverdueBanner(): ReactElement | null {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const now = useNow();
  const overdueCount = useData((data) => countOverdueDeadlines(data, now));
  if (overdueCount === 0) {
    return null;
  }
  const title = formatCount(overdueCount, 'overdue task');
  return (
    <Touchable label={`View ${title}`} onPress={() => navigation.navigate('OverdueTasks')} style={styles.banner}>
      <Icon name="alert-circle" color="danger" />
      <Text variant="bodyStrong" color="danger" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyStrong" color="danger">
        View
      </Text>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.md,
      borderRadius: radius.medium,
      backgroundColor: colors.dangerContainer,
    },
    title: { flex: 1 },
  });
}
