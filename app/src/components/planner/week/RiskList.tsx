import type { TaskRisk } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../../hooks/data/useData';
import { spacing } from '../../../styles/tokens';
import { TaskSheet, type TaskSheetName } from '../../tasks/TaskSheet';
import { RiskCard } from '../RiskCard';
import { AnimatedPlanItem } from './AnimatedPlanItem';
import { PagedList } from './PagedList';

/** The list owns the open sheet, which must outlive the card of a task that stops being at risk. */
export function RiskList({ risks }: { risks: TaskRisk[] }): ReactElement {
  const [openSheet, setOpenSheet] = useState<{ name: TaskSheetName; taskId: string } | null>(null);
  const editedTask = useData((data) => openSheet && data.tasks.get(openSheet.taskId));

  function renderCard(risk: TaskRisk): ReactElement {
    const taskId = risk.task.id;
    return (
      <AnimatedPlanItem key={taskId}>
        <RiskCard risk={risk} onOpenSheet={(name) => setOpenSheet({ name, taskId })} />
      </AnimatedPlanItem>
    );
  }

  return (
    <>
      {risks.length > 0 && (
        <View style={styles.list}>
          <PagedList label="Tasks at risk" items={risks} renderItems={(visibleRisks) => visibleRisks.map(renderCard)} />
        </View>
      )}
      {openSheet && editedTask && (
        <TaskSheet name={openSheet.name} task={editedTask} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
