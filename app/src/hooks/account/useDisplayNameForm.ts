import { isValidRequiredText, MAX_DISPLAY_NAME_LENGTH } from '@weeklane/domain';
import { useState } from 'react';
import { useCurrentUser } from '../data/useCurrentUser';
import { useDraft } from '../data/useDraft';
import { useMutate } from '../data/useMutate';

interface DisplayNameForm {
  displayName: string;
  isValid: boolean;
  changeDisplayName: (text: string) => void;
  saveDisplayName: () => void;
}

export function useDisplayNameForm(onSaved: () => void): DisplayNameForm {
  const user = useCurrentUser();
  const mutate = useMutate();
  const [draft, setDraft] = useDraft('displayName');
  const [displayName, setDisplayName] = useState(draft || user.displayName);
  const isValid = isValidRequiredText(displayName, MAX_DISPLAY_NAME_LENGTH);

  function changeDisplayName(text: string): void {
    setDisplayName(text);
    setDraft(text);
  }

  function saveDisplayName(): void {
    if (isValid && mutate({ type: 'updateUser', args: { displayName } })) {
      setDraft('');
      onSaved();
    }
  }

  return { displayName, isValid, changeDisplayName, saveDisplayName };
}
