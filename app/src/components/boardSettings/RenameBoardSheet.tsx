import { isValidRequiredText, MAX_BOARD_NAME_LENGTH, type Board } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { useDraft } from '../../hooks/data/useDraft';
import { useMutate } from '../../hooks/data/useMutate';
import { Button } from '../controls/Button';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';

interface RenameBoardSheetProps {
  board: Board;
  onClose: () => void;
}

function RenameBoardForm({ board, onClose }: RenameBoardSheetProps): ReactElement {
  const mutate = useMutate();
  const [draft, setDraft] = useDraft(`boardName:${board.id}`);
  const [name, setName] = useState(draft || board.name);
  const isValid = isValidRequiredText(name, MAX_BOARD_NAME_LENGTH);

  function changeName(nextName: string): void {
    setName(nextName);
    setDraft(nextName);
  }

  function saveName(): void {
    if (isValid && mutate({ type: 'updateBoard', args: { boardId: board.id, name } })) {
      setDraft('');
      onClose();
    }
  }

  return (
    <>
      <TextField
        label="Board name"
        isLabelHidden
        value={name}
        onChangeText={changeName}
        errorMessage={name.trim() ? null : 'Give the board a name.'}
        lengthLimit={MAX_BOARD_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <Button label="Save name" isDisabled={!isValid} onPress={saveName} />
    </>
  );
}

export function RenameBoardSheet(props: RenameBoardSheetProps): ReactElement {
  return (
    <Sheet title="Rename board" onClose={props.onClose}>
      <RenameBoardForm {...props} />
    </Sheet>
  );
}
