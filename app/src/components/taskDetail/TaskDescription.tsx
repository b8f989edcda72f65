import { MAX_TASK_DESCRIPTION_LENGTH } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useAutosavedText } from '../../hooks/tasks/useAutosavedText';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { MIN_TOUCH_TARGET, spacing, typography } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { InlineTextInput } from './InlineTextInput';
import { LinkedText } from './LinkedText';
import type { TaskSectionProps } from './TaskSectionProps';

const COLLAPSED_LINE_COUNT = 8;

/** More characters than COLLAPSED_LINE_COUNT lines hold on the widest device. */
const MIN_COLLAPSIBLE_LENGTH = 500;

const EDIT_ACTIONS = [{ name: 'edit', label: 'Edit description' }];

function isCollapsible(text: string): boolean {
  return text.length >= MIN_COLLAPSIBLE_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
}

export function TaskDescription({ task, isReadOnly }: TaskSectionProps): ReactElement | null {
  const { updateTask } = useTaskActions(task);
  const [isExpanded, setIsExpanded] = useState(false);
  const description = task.description ?? '';
  const { isEditing, startEditing, inputProps } = useAutosavedText({
    draftKey: `taskDescription:${task.id}`,
    savedText: description,
    lengthLimit: MAX_TASK_DESCRIPTION_LENGTH,
    buildMutation: (text) => ({
      type: 'updateTask',
      args: { boardId: task.boardId, taskId: task.id, description: text },
    }),
    onClear: () => updateTask({ description: null }),
  });

  if (isEditing || (description === '' && !isReadOnly)) {
    return <InlineTextInput {...inputProps} label="Description" placeholder="Add a description" />;
  }
  if (description === '') {
    return null;
  }
  return (
    <>
      {/* Not accessible itself, because a screen reader could then not reach the links inside it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isReadOnly ? undefined : startEditing}
        style={styles.description}
      >
        <LinkedText
          text={description}
          color="onSurfaceVariant"
          numberOfLines={isCollapsible(description) && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          accessible
          accessibilityActions={isReadOnly ? [] : EDIT_ACTIONS}
          onAccessibilityAction={startEditing}
        />
      </Pressable>
      {isCollapsible(description) && (
        <Button
          label={isExpanded ? 'Show less' : 'Show more'}
          variant="link"
          style={styles.expandButton}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingVertical: (MIN_TOUCH_TARGET - typography.body.lineHeight) / 2 },
  expandButton: { alignSelf: 'flex-start', marginTop: -spacing.md },
});
