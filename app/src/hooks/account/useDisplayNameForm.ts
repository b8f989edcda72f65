import { isValidRequiredText, MAX_DISPLAY_NAME_LENGTH } from '@weeklane/domain';
import { useCurrentUser } from '../data/useCurrentUser';
import { useMutate } from '../data/useMutate';
import { usePrefilledDraft } from '../data/usePrefilledDraft';

interface DisplayNameForm {
  displayName: string;
  isValid: boolean;
  changeDisplayName: (text: string) => void;
  saveDisplayName: () => void;
}

export function useDisplayNameForm(onSaved: () => void): DisplayNameForm {
  const user = useCurrentUser();
  const mutate = useMutate();
  const { text: displayName, changeText, clearDraft } = usePrefilledDraft('displayName', user.displayName);
  const isValid = isValidRequiredText(displayName, MAX_DISPLAY_NAME_LENGTH);

  function saveDisplayName(): void {
    if (isValid && mutate({ type: 'updateUser', args: { displayName } })) {
      clearDraft();
      onSaved();
    }
  }

  return { displayName, isValid, changeDisplayName: changeText, saveDisplayName };
}
