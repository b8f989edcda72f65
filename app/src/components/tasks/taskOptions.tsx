import { TASK_PRIORITIES, type Member } from '@weeklane/domain';
import { PRIORITY_BADGES } from '../../config/taskLabels';
import { getToneForeground } from '../../styles/theme';
import { Avatar } from '../primitives/Avatar';
import { IconTile } from '../rows/IconTile';
import type { RowContentProps } from '../rows/RowLayout';

type AssigneeOption = RowContentProps & { value: string | null };

/** Highest first. */
export const PRIORITY_OPTIONS = TASK_PRIORITIES.map((priority) => {
  const { label, icon, tone } = PRIORITY_BADGES[priority];
  return { value: priority, label, leading: <IconTile icon={icon} color={getToneForeground(tone)} /> };
}).reverse();

const UNASSIGNED_OPTION: AssigneeOption = {
  value: null,
  label: 'Unassigned',
  leading: <IconTile icon="account-off-outline" color="onSurfaceVariant" />,
};

/** Lists "Unassigned", then the member with `currentUserId`, then the other members by name. */
export function listAssigneeOptions(members: readonly Member[], currentUserId: string): AssigneeOption[] {
  const sortedMembers = [...members].sort(
    (left, right) =>
      Number(right.userId === currentUserId) - Number(left.userId === currentUserId) ||
      left.displayName.localeCompare(right.displayName),
  );
  const memberOptions = sortedMembers.map((member) => ({
    value: member.userId,
    label: member.displayName,
    detail: member.userId === currentUserId ? 'You' : undefined,
    leading: <Avatar person={member} size={32} />,
  }));
  return [UNASSIGNED_OPTION, ...memberOptions];
}
