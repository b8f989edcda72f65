import { useNavigation } from '@react-navigation/native';
import { MAX_TASK_TITLE_LENGTH, type Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShowToast } from '../../context/ToastContext';
import { useNewTaskForm } from '../../hooks/myTasks/useNewTaskForm';
import { quoteTitle } from '../../services/formatting/quoteTitle';
import { Button } from '../controls/Button';
import { LengthCounter } from '../forms/LengthCounter';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';
import { TaskEntryChips } from '../quickEntry/TaskEntryChips';
import { BoardChip } from './BoardChip';

interface NewTaskSheetProps {
  board: Board;
  onClose: () => void;
}

function NewTaskForm({ board, onClose }: NewTaskSheetProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const form = useNewTaskForm(board.id);

  function submitForm(): void {
    const taskId = form.createTask();
    if (taskId === null) {
      return;
    }
    onClose();
    showToast({
      message: `Added to ${quoteTitle(board.name)}`,
      action: { label: 'Open', onPress: () => navigation.navigate('TaskDetail', { boardId: board.id, taskId }) },
    });
  }

  return (
    <>
      <TextField
        label="Task title"
        isLabelHidden
        placeholder="Try “Send draft fri !high”"
        value={form.text}
        onChangeText={form.setText}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <LengthCounter text={form.entry.fields.title} lengthLimit={MAX_TASK_TITLE_LENGTH} />
      <View>
        <TaskEntryChips entry={form.entry} />
        <BoardChip />
      </View>
      <Button label="Add task" isDisabled={!form.isValid} onPress={submitForm} />
    </>
  );
}

export function NewTaskSheet({ board, onClose }: NewTaskSheetProps): ReactElement {
  return (
    <Sheet title="New task" onClose={onClose}>
      <NewTaskForm board={board} onClose={onClose} />
    </Sheet>
  );
}
