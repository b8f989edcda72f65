import { useNavigation } from '@react-navigation/native';
import { countAssignedTasks } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Pill } from '../primitives/Pill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

function describeTasks(openCount: number, todayCount: number): string {
  if (openCount === 0) {
    return 'Nothing to do';
  }
  return todayCount > 0 ? `${openCount} open · ${todayCount} today` : `${openCount} open`;
}

export function MyTasksCard(): ReactElement {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { userId } = useSession();
  const { timeZone } = useAccountTime();
  const now = useNow();
  const { openCount, todayCount, overdueCount } = useData((data) => countAssignedTasks(data, userId, now, timeZone));
  const summary = describeTasks(openCount, todayCount);
  const overdueText = overdueCount > 0 ? `${overdueCount} overdue` : null;

  return (
    <Touchable
      label={['My tasks', summary, overdueText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MyTasks')}
      style={styles.card}
    >
      <View style={styles.iconCircle}>
        <Icon name="checkbox-marked-circle-outline" size={24} color="accent" />
      </View>
      <View style={styles.content}>
        <View>
          <Text variant="cardTitle">My tasks</Text>
          <Text variant="detail" color="onSurfaceVariant">
            {summary}
          </Text>
        </View>
        {overdueText !== null && <Pill label={overdueText} tone="danger" icon="alert-circle" />}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function createStyles({ card, colors }: Theme) {
  return StyleSheet.create({
    card: {
      ...card,
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: spacing.md,
      paddingVertical: spacing.md,
      paddingRight: spacing.md,
      paddingLeft: spacing.lg,
      borderRadius: radius.large,
    },
    iconCircle: { padding: 11, borderRadius: radius.full, backgroundColor: colors.accentContainer },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      marginRight: spacing.xs,
      marginLeft: spacing.md,
    },
  });
}
