import { useNavigation } from '@react-navigation/native';
import { MAX_BOARD_NAME_LENGTH } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useNewBoardForm } from '../../hooks/boards/useNewBoardForm';
import { Button } from '../controls/Button';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';
import { ColorPicker } from '../pickers/ColorPicker';

interface NewBoardSheetProps {
  onClose: () => void;
}

function NewBoardForm({ onClose }: NewBoardSheetProps): ReactElement {
  const navigation = useNavigation();
  const form = useNewBoardForm();

  function submitForm(): void {
    if (!form.isValid) {
      return;
    }
    onClose();
    const boardId = form.createBoard();
    if (boardId) {
      navigation.navigate('Workspace', { boardId });
    }
  }

  return (
    <>
      <TextField
        label="Board name"
        isLabelHidden
        placeholder="Project or client name"
        value={form.name}
        onChangeText={form.setName}
        lengthLimit={MAX_BOARD_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ColorPicker value={form.color} onChange={form.setColor} />
      <Button label="Create board" isDisabled={!form.isValid} onPress={submitForm} />
    </>
  );
}

export function NewBoardSheet({ onClose }: NewBoardSheetProps): ReactElement {
  return (
    <Sheet title="New board" onClose={onClose}>
      <NewBoardForm onClose={onClose} />
    </Sheet>
  );
}
