import { MAX_DISPLAY_NAME_LENGTH } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import { Button } from '../controls/Button';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../primitives/Text';

interface DisplayNameSheetProps {
  onClose: () => void;
}

function DisplayNameForm({ onClose }: DisplayNameSheetProps): ReactElement {
  const form = useDisplayNameForm(onClose);
  return (
    <>
      <Text color="onSurfaceVariant">Everyone on your boards sees this name.</Text>
      <TextField
        label="Name"
        isLabelHidden
        value={form.displayName}
        onChangeText={form.changeDisplayName}
        lengthLimit={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoComplete="name"
        textContentType="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.saveDisplayName}
      />
      <Button label="Save name" isDisabled={!form.isValid} onPress={form.saveDisplayName} />
    </>
  );
}

export function DisplayNameSheet({ onClose }: DisplayNameSheetProps): ReactElement {
  return (
    <Sheet title="Your name" onClose={onClose}>
      <DisplayNameForm onClose={onClose} />
    </Sheet>
  );
}
