import { useState, type ReactElement } from 'react';
import { TextField } from '../forms/TextField';
import { Dialog } from '../overlays/Dialog';
import { matchesBoardName } from './matchesBoardName';

interface DeleteBoardDialogProps {
  boardName: string;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteBoardDialog({ boardName, onDelete, onClose }: DeleteBoardDialogProps): ReactElement {
  const [typedName, setTypedName] = useState('');
  const isConfirmed = matchesBoardName(typedName, boardName);

  return (
    <Dialog
      title={`Delete “${boardName}”?`}
      message="Its tasks and files will be deleted for everyone. This can’t be undone."
      actions={[{ label: 'Delete for everyone', variant: 'destructive', isDisabled: !isConfirmed, onPress: onDelete }]}
      onClose={onClose}
    >
      <TextField
        label="Type the board’s name to confirm"
        placeholder="Board name"
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}
