import { getEntryLengthLimit, MAX_TASK_TITLE_LENGTH, type TaskFilter, type TaskStatus } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeFontScale } from '../../../hooks/layout/useIsLargeFontScale';
import { useTaskComposer } from '../../../hooks/workspace/useTaskComposer';
import { spacing } from '../../../styles/tokens';
import { IconButton } from '../../controls/IconButton';
import { Banner } from '../../feedback/Banner';
import { TextField } from '../../forms/TextField';
import { TaskEntryChips } from '../../quickEntry/TaskEntryChips';

interface TaskComposerProps {
  boardId: string;
  status: TaskStatus;
  filter: TaskFilter;
  onClearFilter: () => void;
}

/** Sits below the column's list, so that it stays above the keyboard and keeps its focus while cards are added. */
export function TaskComposer({ boardId, status, filter, onClearFilter }: TaskComposerProps): ReactElement {
  const form = useTaskComposer(boardId, status, filter);
  const isLargeFontScale = useIsLargeFontScale();

  return (
    <View style={styles.composer}>
      {form.isLastTaskHidden && (
        <Banner
          tone="info"
          icon="filter-outline"
          title="Added, but filtered out"
          actions={[{ label: 'Show', accessibilityLabel: 'Show the new task', onPress: onClearFilter }]}
        />
      )}
      <TaskEntryChips entry={form.entry} />
      <TextField
        label="New task title"
        isLabelHidden
        placeholder={isLargeFontScale ? 'New task' : 'e.g. Send draft fri @me !high'}
        value={form.text}
        onChangeText={form.setText}
        lengthLimit={getEntryLengthLimit(form.text, form.entry.fields.title, MAX_TASK_TITLE_LENGTH)}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={form.addTask}
        trailing={
          <IconButton
            icon="arrow-up-circle"
            iconSize={30}
            label="Add task"
            isDisabled={!form.isValid}
            onPress={form.addTask}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.xs },
});
