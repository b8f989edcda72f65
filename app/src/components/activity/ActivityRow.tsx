import type { Activity, Member } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Avatar } from '../primitives/Avatar';
import { Text } from '../primitives/Text';
import { describeActivity } from './describeActivity';

type Person = Pick<Member, 'displayName' | 'avatarUrl'>;

const UNKNOWN_PERSON: Person = { displayName: 'Someone', avatarUrl: null };

export function ActivityRow({ activity, isLast }: { activity: Activity; isLast: boolean }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { formatter } = useAccountTime();
  const members = useData((data) => data.members.listBy('boardId', activity.boardId));

  function getPerson(userId: string | null): Person {
    return members.find((member) => member.userId === userId) ?? UNKNOWN_PERSON;
  }

  const actor = getPerson(activity.actorId);
  const description = describeActivity(activity, {
    formatter,
    getMemberName: (userId) => getPerson(userId).displayName,
  });
  return (
    <View accessible style={styles.row}>
      <View style={styles.avatarColumn}>
        <Avatar person={actor} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.body}>
        <Text color="onSurfaceVariant">
          <Text variant="bodyStrong">{actor.displayName}</Text> {description}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" isTabular>
          {formatter.formatRelativeDateTime(activity.at)}
        </Text>
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    avatarColumn: { alignItems: 'center' },
    connector: {
      flex: 1,
      width: 2,
      marginVertical: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.outline,
    },
    body: { flex: 1, gap: 2, paddingTop: 3, paddingBottom: spacing.md },
  });
}
