import { MAX_TASK_TITLE_LENGTH } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useAutosavedText } from '../../hooks/tasks/useAutosavedText';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { joinLines } from '../../services/formatting/textLines';
import { InlineTextInput } from './InlineTextInput';
import type { TaskSectionProps } from './TaskSectionProps';

export function TaskTitle({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { updateTask } = useTaskActions(task);

  /** An empty title is not saved, so the field shows the previous one again. */
  function saveTitle(title: string): void {
    if (title !== '') {
      updateTask({ title: joinLines(title) });
    }
  }

  const { inputProps } = useAutosavedText({
    draftKey: `taskTitle:${task.id}`,
    savedText: task.title,
    lengthLimit: MAX_TASK_TITLE_LENGTH,
    onSave: saveTitle,
  });

  return (
    <InlineTextInput
      {...inputProps}
      label="Title"
      variant="title"
      placeholder="Task title"
      readOnly={isReadOnly}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
