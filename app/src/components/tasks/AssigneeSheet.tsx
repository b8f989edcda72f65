import { listCurrentMembers } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useSession } from '../../context/SessionContext';
import { useData } from '../../hooks/data/useData';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { OptionSheet } from '../overlays/OptionSheet';
import { listAssigneeOptions } from './taskOptions';
import type { TaskSheetProps } from './TaskSheetProps';

export function AssigneeSheet({ task, onClose }: TaskSheetProps): ReactElement {
  const { userId } = useSession();
  const { updateTask } = useTaskActions(task);
  const members = useData((data) => listCurrentMembers(data, task.boardId));

  return (
    <OptionSheet
      title="Assignee"
      options={listAssigneeOptions(members, userId)}
      value={task.assigneeId}
      onChange={(assigneeId) => updateTask({ assigneeId })}
      onClose={onClose}
    />
  );
}
