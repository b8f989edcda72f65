import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { PRIORITY_BADGES } from '../../config/taskLabels';
import { useAccountTime } from '../../context/TimeContext';
import type { TaskEntry } from '../../hooks/quickEntry/useTaskEntry';
import { spacing } from '../../styles/tokens';
import { TokenChip } from './TokenChip';

/** Stays on one line, so that the field fits above the keyboard. Renders nothing while the text is only a title. */
export function TaskEntryChips({ entry }: { entry: TaskEntry }): ReactElement | null {
  const { formatter } = useAccountTime();
  const { dueAt, assignee, priority } = entry.tokens;
  if (!dueAt && !assignee && !priority) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {dueAt && (
        <TokenChip
          fieldName="Due"
          label={formatter.formatRelativeDateTime(dueAt.value)}
          onDismiss={() => entry.ignoreSpans(dueAt.spans)}
        />
      )}
      {priority && (
        <TokenChip
          fieldName="Priority"
          label={PRIORITY_BADGES[priority.value].label}
          onDismiss={() => entry.ignoreSpans(priority.spans)}
        />
      )}
      {assignee && (
        <TokenChip
          fieldName="Assignee"
          label={assignee.value.displayName}
          onDismiss={() => entry.ignoreSpans(assignee.spans)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  row: { gap: spacing.sm },
});
