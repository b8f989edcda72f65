import type { ReactElement } from 'react';
import { PRIORITY_BADGES } from '../../config/taskLabels';
import { useAccountTime } from '../../context/TimeContext';
import type { TaskEntry } from '../../hooks/quickEntry/useTaskEntry';
import { ChipRow } from '../controls/ChipRow';
import { TokenChip } from './TokenChip';

/** Renders nothing while the text is only a title. */
export function TaskEntryChips({ entry }: { entry: TaskEntry }): ReactElement | null {
  const { formatter } = useAccountTime();
  const { dueAt, assignee, priority } = entry.tokens;
  if (!dueAt && !assignee && !priority) {
    return null;
  }

  return (
    <ChipRow>
      {dueAt && (
        <TokenChip
          fieldName="Due"
          label={formatter.formatRelativeDateTime(dueAt.value)}
          icon="calendar"
          onDismiss={() => entry.ignoreSpans(dueAt.spans)}
        />
      )}
      {assignee && (
        <TokenChip
          fieldName="Assignee"
          label={assignee.value.displayName}
          icon="account-outline"
          onDismiss={() => entry.ignoreSpans(assignee.spans)}
        />
      )}
      {priority && (
        <TokenChip
          fieldName="Priority"
          label={PRIORITY_BADGES[priority.value].label}
          icon="flag-outline"
          onDismiss={() => entry.ignoreSpans(priority.spans)}
        />
      )}
    </ChipRow>
  );
}
