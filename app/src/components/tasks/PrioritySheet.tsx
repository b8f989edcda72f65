import { TASK_PRIORITIES } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { PRIORITY_BADGES } from '../../config/taskLabels';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { getToneForeground } from '../../styles/theme';
import { OptionSheet } from '../overlays/OptionSheet';
import { IconTile } from '../rows/IconTile';
import type { TaskSheetProps } from './TaskSheetProps';

const PRIORITY_OPTIONS = TASK_PRIORITIES.map((priority) => {
  const { label, icon, tone } = PRIORITY_BADGES[priority];
  return { value: priority, label, leading: <IconTile icon={icon} color={getToneForeground(tone)} /> };
}).reverse();

export function PrioritySheet({ task, onClose }: TaskSheetProps): ReactElement {
  const { updateTask } = useTaskActions(task);
  return (
    <OptionSheet
      title="Priority"
      options={PRIORITY_OPTIONS}
      value={task.priority}
      onChange={(priority) => updateTask({ priority })}
      onClose={onClose}
    />
  );
}
