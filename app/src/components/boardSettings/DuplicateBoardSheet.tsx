import { useNavigation } from '@react-navigation/native';
import { MAX_BOARD_NAME_LENGTH, type Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { useDuplicateBoardForm } from '../../hooks/boardSettings/useDuplicateBoardForm';
import { formatCount } from '../../services/formatting/formatCount';
import { Button } from '../controls/Button';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';
import { FactRow } from '../rows/FactRow';

interface DuplicateBoardSheetProps {
  board: Board;
  onClose: () => void;
}

interface DuplicateBoardFormProps extends DuplicateBoardSheetProps {
  onDuplicate: (boardId: string) => void;
}

function CopySummary({ taskCount }: { taskCount: number }): ReactElement {
  if (taskCount === 0) {
    return (
      <FactRow
        icon="content-copy"
        title="No tasks to copy"
        description="The new board starts empty, with only you on it."
      />
    );
  }
  return (
    <FactRow
      icon="content-copy"
      title={`Copies ${formatCount(taskCount, 'task')}`}
      description="Each starts in To Do, assigned to you, with its checklist unticked. Dates, files, comments and members aren’t copied."
    />
  );
}

function DuplicateBoardForm({ board, onDuplicate, onClose }: DuplicateBoardFormProps): ReactElement {
  const form = useDuplicateBoardForm(board);

  function submitForm(): void {
    if (!form.isValid) {
      return;
    }
    onClose();
    const boardId = form.duplicateBoard();
    if (boardId) {
      onDuplicate(boardId);
    }
  }

  return (
    <>
      <TextField
        label="New board name"
        value={form.name}
        onChangeText={form.setName}
        errorMessage={form.name.trim() ? null : 'Give the board a name.'}
        lengthLimit={MAX_BOARD_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <CopySummary taskCount={form.taskCount} />
      <Button label="Duplicate" isDisabled={!form.isValid} onPress={submitForm} />
    </>
  );
}

export function DuplicateBoardSheet({ board, onClose }: DuplicateBoardSheetProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();

  /** Pops the source board's screens first, so that Back leads to the board list. */
  function openBoard(boardId: string): void {
    navigation.navigate('Tabs', { screen: 'Boards' }, { pop: true });
    navigation.navigate('Workspace', { boardId });
    showToast({ message: 'Board duplicated' });
  }

  return (
    <Sheet title="Duplicate board" onClose={onClose}>
      <DuplicateBoardForm board={board} onDuplicate={openBoard} onClose={onClose} />
    </Sheet>
  );
}
