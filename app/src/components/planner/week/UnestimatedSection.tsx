import { ESTIMATE_PRESET_MINUTES, type Task } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccountTime } from '../../../context/TimeContext';
import { useShowToast } from '../../../context/ToastContext';
import { useTaskActions } from '../../../hooks/tasks/useTaskActions';
import { formatDuration } from '../../../services/formatting/formatDuration';
import { spacing } from '../../../styles/tokens';
import { Chip } from '../../controls/Chip';
import { formatDeadline } from '../plannerText';
import { PagedSection } from './PagedSection';
import { TaskLink } from './TaskLink';

function UnestimatedRow({ task }: { task: Task }): ReactElement {
  const accountTime = useAccountTime();
  const { updateTask } = useTaskActions(task);
  const showToast = useShowToast();

  function saveEstimate(estimateMinutes: number): void {
    updateTask({ estimateMinutes });
    showToast({
      message: `Estimate set to ${formatDuration(estimateMinutes)}`,
      action: { label: 'Undo', onPress: () => updateTask({ estimateMinutes: null }) },
    });
  }

  return (
    <View>
      <TaskLink task={task} detail={task.dueAt ? `Due ${formatDeadline(task.dueAt, accountTime)}` : 'No deadline'} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {ESTIMATE_PRESET_MINUTES.map((minuteCount) => (
          <Chip
            key={minuteCount}
            label={formatDuration(minuteCount)}
            accessibilityLabel={`Estimate ${formatDuration(minuteCount)}, ${task.title}`}
            onPress={() => saveEstimate(minuteCount)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export function UnestimatedSection({ tasks }: { tasks: Task[] }): ReactElement {
  return (
    <PagedSection
      label="Needs an estimate"
      items={tasks}
      renderRow={(task) => <UnestimatedRow key={task.id} task={task} />}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.md, marginTop: -spacing.xs, marginBottom: spacing.sm },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
