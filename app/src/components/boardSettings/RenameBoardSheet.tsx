import { isValidRequiredText, MAX_BOARD_NAME_LENGTH, type Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useMutate } from '../../hooks/data/useMutate';
import { usePrefilledDraft } from '../../hooks/data/usePrefilledDraft';
import { Button } from '../controls/Button';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';

interface RenameBoardSheetProps {
  board: Board;
  onClose: () => void;
}

function RenameBoardForm({ board, onClose }: RenameBoardSheetProps): ReactElement {
  const mutate = useMutate();
  const { text: name, changeText, clearDraft } = usePrefilledDraft(`boardName:${board.id}`, board.name);
  const isValid = isValidRequiredText(name, MAX_BOARD_NAME_LENGTH);

  function saveName(): void {
    if (isValid && mutate({ type: 'updateBoard', args: { boardId: board.id, name } })) {
      clearDraft();
      onClose();
    }
  }

  return (
    <>
      <TextField
        label="Board name"
        isLabelHidden
        value={name}
        onChangeText={changeText}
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
