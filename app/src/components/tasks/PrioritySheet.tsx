import type { ReactElement } from 'react';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { OptionSheet } from '../overlays/OptionSheet';
import { PRIORITY_OPTIONS } from './taskOptions';
import type { TaskSheetProps } from './TaskSheetProps';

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
