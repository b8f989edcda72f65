import type { Activity, Member } from '@weeklane/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';
import { Text } from '../primitives/Text';
import { describeActivity } from './describeActivity';
import { getPerson } from './getPerson';
import { HistoryRow } from './HistoryRow';

interface ActivityRowProps {
  activity: Activity;
  members: readonly Member[];
  isLast: boolean;
}

export const ActivityRow = memo(function ActivityRow({ activity, members, isLast }: ActivityRowProps): ReactElement {
  const { formatter } = useAccountTime();
  const actor = getPerson(members, activity.actorId);
  const description = describeActivity(activity, {
    formatter,
    getMemberName: (userId) => getPerson(members, userId).displayName,
  });

  return (
    <HistoryRow person={actor} isLast={isLast}>
      <View accessible style={styles.content}>
        <Text color="onSurfaceVariant">
          <Text variant="bodyStrong">{actor.displayName}</Text> {description}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" isTabular>
          {formatter.formatRelativeDateTime(activity.at)}
        </Text>
      </View>
    </HistoryRow>
  );
});

const styles = StyleSheet.create({
  content: { gap: 2, paddingTop: 3 },
});
