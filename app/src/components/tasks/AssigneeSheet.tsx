import { listCurrentMembers } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useSession } from '../../context/SessionContext';
import { useData } from '../../hooks/data/useData';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { OptionSheet } from '../overlays/OptionSheet';
import { Avatar } from '../primitives/Avatar';
import { IconTile } from '../rows/IconTile';
import type { TaskSheetProps } from './TaskSheetProps';

const UNASSIGNED_OPTION = {
  value: null,
  label: 'Unassigned',
  leading: <IconTile icon="account-off-outline" color="onSurfaceVariant" />,
};

/** Lists the current user first, then the other members by name. */
export function AssigneeSheet({ task, onClose }: TaskSheetProps): ReactElement {
  const { userId } = useSession();
  const { updateTask } = useTaskActions(task);
  const members = useData((data) =>
    listCurrentMembers(data, task.boardId).sort(
      (left, right) =>
        Number(right.userId === userId) - Number(left.userId === userId) ||
        left.displayName.localeCompare(right.displayName),
    ),
  );
  const memberOptions = members.map((member) => ({
    value: member.userId,
    label: member.displayName,
    detail: member.userId === userId ? 'You' : undefined,
    leading: <Avatar person={member} size={32} />,
  }));

  return (
    <OptionSheet<string | null>
      title="Assignee"
      options={[UNASSIGNED_OPTION, ...memberOptions]}
      value={task.assigneeId}
      onChange={(assigneeId) => updateTask({ assigneeId })}
      onClose={onClose}
    />
  );
}
