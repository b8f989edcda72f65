import { buildEventDeletion, type TaskBlock } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountTime } from '../../../context/TimeContext';
import { useEventActions } from '../../../hooks/events/useEventActions';
import { Button } from '../../controls/Button';
import { formatSlot } from '../plannerText';
import { PagedSection } from './PagedSection';
import { TaskSummary } from './TaskSummary';

interface BlockSectionProps {
  label: string;
  /** Labels the button that deletes a block. */
  actionLabel: string;
  toastMessage: string;
  taskBlocks: TaskBlock[];
}

export function BlockSection({ label, actionLabel, toastMessage, taskBlocks }: BlockSectionProps): ReactElement {
  const accountTime = useAccountTime();
  const { applyWithUndo } = useEventActions();

  function renderRow({ task, block }: TaskBlock): ReactElement {
    const slotText = formatSlot(block, accountTime);
    const deleteButton = (
      <Button
        variant="link"
        label={actionLabel}
        accessibilityLabel={`${actionLabel}, ${task.title}, ${slotText}`}
        onPress={() => applyWithUndo(buildEventDeletion(block.id), toastMessage)}
        style={styles.button}
      />
    );
    return <TaskSummary key={block.id} task={task} detail={slotText} trailing={deleteButton} />;
  }

  return <PagedSection label={label} items={taskBlocks} renderRow={renderRow} />;
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
