import { MAX_TASK_TITLE_LENGTH } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useAutosavedText } from '../../hooks/tasks/useAutosavedText';
import { joinLines } from '../../services/formatting/textLines';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { InlineTextInput } from './InlineTextInput';
import type { TaskSectionProps } from './TaskSectionProps';

export function TaskTitle({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const reference = { boardId: task.boardId, taskId: task.id };
  const { inputProps } = useAutosavedText({
    draftKey: `taskTitle:${task.id}`,
    savedText: task.title,
    lengthLimit: MAX_TASK_TITLE_LENGTH,
    buildMutation: (text) => ({ type: 'updateTask', args: { ...reference, title: joinLines(text) } }),
  });

  return (
    <InlineTextInput
      {...inputProps}
      label="Title"
      variant="title"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      placeholder="Task title"
      readOnly={isReadOnly}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
