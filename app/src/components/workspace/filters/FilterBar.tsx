import { listCurrentMembers, TASK_PRIORITIES, type Member, type TaskFilter } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PRIORITY_BADGES } from '../../../config/taskLabels';
import { useData } from '../../../hooks/data/useData';
import { getToneForeground } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { Chip } from '../../controls/Chip';
import { Avatar } from '../../primitives/Avatar';
import { IconTile } from '../../rows/IconTile';
import { MultiSelectChip, type MultiSelectOption } from './MultiSelectChip';

interface FilterBarProps {
  boardId: string;
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

const PRIORITY_OPTIONS = TASK_PRIORITIES.map((priority) => {
  const { label, icon, tone } = PRIORITY_BADGES[priority];
  return { value: priority, label, leading: <IconTile icon={icon} color={getToneForeground(tone)} /> };
}).reverse();

function listAssigneeOptions(members: Member[]): MultiSelectOption<string | null>[] {
  const memberOptions = members.map((member) => ({
    value: member.userId,
    label: member.displayName,
    leading: <Avatar person={member} size={32} />,
  }));
  return [{ value: null, label: 'Unassigned', icon: 'account-off-outline' }, ...memberOptions];
}

export function FilterBar({ boardId, filter, onChange }: FilterBarProps): ReactElement {
  const members = useData((data) => listCurrentMembers(data, boardId));

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      <Chip
        label="Mine"
        icon="account-outline"
        role="checkbox"
        isSelected={filter.isMine}
        onPress={() => onChange({ ...filter, isMine: !filter.isMine })}
      />
      <MultiSelectChip
        label="Priority"
        icon="flag-outline"
        options={PRIORITY_OPTIONS}
        values={filter.priorities}
        onChange={(priorities) => onChange({ ...filter, priorities })}
      />
      <Chip
        label="Overdue"
        icon="clock-alert-outline"
        role="checkbox"
        isSelected={filter.isOverdue}
        onPress={() => onChange({ ...filter, isOverdue: !filter.isOverdue })}
      />
      {(members.length > 1 || filter.assigneeIds.length > 0) && (
        <MultiSelectChip
          label="Assignee"
          icon="account-multiple-outline"
          options={listAssigneeOptions(members)}
          values={filter.assigneeIds}
          onChange={(assigneeIds) => onChange({ ...filter, assigneeIds })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
});
