import { listCurrentMembers, type TaskFilter } from '@weeklane/domain';
import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSession } from '../../../context/SessionContext';
import { useData } from '../../../hooks/data/useData';
import { spacing } from '../../../styles/tokens';
import { Chip } from '../../controls/Chip';
import { listAssigneeOptions, PRIORITY_OPTIONS } from '../../tasks/taskOptions';
import { MultiSelectChip } from './MultiSelectChip';

interface FilterBarProps {
  boardId: string;
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

export const FilterBar = memo(function FilterBar({ boardId, filter, onChange }: FilterBarProps): ReactElement {
  const { userId } = useSession();
  const members = useData((data) => listCurrentMembers(data, boardId));
  const assigneeOptions = useMemo(() => listAssigneeOptions(members, userId), [members, userId]);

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
          options={assigneeOptions}
          values={filter.assigneeIds}
          onChange={(assigneeIds) => onChange({ ...filter, assigneeIds })}
        />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
});
