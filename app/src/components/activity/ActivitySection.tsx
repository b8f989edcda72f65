import { listActivities, type Task } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../hooks/data/useData';
import { formatCount } from '../../services/formatting/formatCount';
import { Button } from '../controls/Button';
import { Section } from '../layout/Section';
import { ActivityRow } from './ActivityRow';

const COLLAPSED_ACTIVITY_COUNT = 6;

export function ActivitySection({ task }: { task: Task }): ReactElement | null {
  const activities = useData((data) => listActivities(data, task.id));
  const [isExpanded, setIsExpanded] = useState(false);
  if (activities.length === 0) {
    return null;
  }

  const visibleActivities = isExpanded ? activities : activities.slice(-COLLAPSED_ACTIVITY_COUNT);
  const hiddenCount = activities.length - visibleActivities.length;
  return (
    <Section label="Activity">
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'earlier change')}`}
          variant="link"
          style={styles.expandButton}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <View>
        {visibleActivities.map((activity, index) => (
          <ActivityRow key={activity.id} activity={activity} isLast={index === visibleActivities.length - 1} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignSelf: 'flex-start' },
});
