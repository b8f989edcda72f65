import { countCharacters, createTextSchema } from '@weeklane/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { getErrorMessage } from '../../config/errorMessages';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import type { Preference } from '../../store/PreferenceStore';
import { useMutate } from '../data/useMutate';
import { usePreference } from '../data/usePreference';
import { useSyncStatus } from '../data/useSyncStatus';
import { useDraftRecovery, type DraftMutation } from './useDraftRecovery';

interface AutosaveOptions {
  draftKey: string;
  savedText: string;
  lengthLimit: number;
  buildMutation: (text: string) => DraftMutation;
  /** Called when editing ends with an empty field. Without it the field shows `savedText` again. */
  onClear?: () => void;
}

interface AutosavedText {
  isEditing: boolean;
  startEditing: () => void;
  cancelEditing: () => void;
  inputProps: {
    value: string;
    autoFocus: boolean;
    lengthLimit: number;
    errorMessage: string | null;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
}

const AUTOSAVE_DELAY_MS = 2000;

/** Null means that there is no draft; an empty string is a draft that clears the field. */
const draftSchema = z.string().nullable();

function findErrorMessage(text: string, lengthLimit: number): string | null {
  if (countCharacters(text) > lengthLimit) {
    return 'Shorten this to save it.';
  }
  return createTextSchema(lengthLimit).safeParse(text).success ? null : getErrorMessage('invalid_input');
}

/**
 * Edits one synced text field in place. Every keystroke is stored as a draft on the device, and the draft is saved
 * after AUTOSAVE_DELAY_MS, on blur, on an app state change and on unmount. Invalid text stays a draft.
 */
export function useAutosavedText(options: AutosaveOptions): AutosavedText {
  const { draftKey, savedText, lengthLimit, buildMutation, onClear } = options;
  const { preferences } = useSession();
  const mutate = useMutate();
  const recoverDraft = useDraftRecovery();
  const showToast = useShowToast();
  const draftPreference: Preference<string | null> = {
    key: `draft:${draftKey}`,
    schema: draftSchema,
    defaultValue: null,
  };
  const [draft, setDraft] = usePreference(draftPreference);
  // Outlives the draft until blur, so that neither trimming nor a remote write changes the text under the cursor.
  const [typedText, setTypedText] = useState<string | null>(null);
  const isOffline = useSyncStatus((status) => status.connection === 'offline');
  const errorMessage = draft === null ? null : findErrorMessage(draft.trim(), lengthLimit);

  /** Reads the store instead of `draft`, because a blur and an unmount can both call it without a render between. */
  function saveDraft(): void {
    const text = preferences.get(draftPreference)?.trim();
    if (text === undefined || findErrorMessage(text, lengthLimit)) {
      return;
    }
    setDraft(null);
    if (text === savedText) {
      return;
    }
    if (text === '') {
      onClear?.();
    } else {
      mutate(buildMutation(text));
    }
  }

  function changeText(text: string): void {
    setTypedText(text);
    setDraft(text);
  }

  function finishEditing(): void {
    saveDraft();
    setTypedText(null);
  }

  function cancelEditing(): void {
    setDraft(null);
    setTypedText(null);
  }

  const onAutosave = useEffectEvent(saveDraft);
  useEffect(() => {
    if (!draft?.trim()) {
      return undefined;
    }
    // No timer while offline, where each pause would queue another mutation with partial text.
    const timer = isOffline ? undefined : setTimeout(() => onAutosave(), AUTOSAVE_DELAY_MS);
    const subscription = AppState.addEventListener('change', () => onAutosave());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [draft, isOffline]);

  const onUnmount = useEffectEvent(() => {
    saveDraft();
    const invalidText = preferences.get(draftPreference);
    if (invalidText !== null && !recoverDraft(buildMutation(invalidText))) {
      showToast({ message: 'Some text couldn’t be saved. It’s kept in the task for you to finish.' });
    }
  });
  useEffect(() => () => onUnmount(), []);

  return {
    isEditing: typedText !== null || draft !== null,
    startEditing: () => setTypedText(savedText),
    cancelEditing,
    inputProps: {
      value: draft ?? typedText ?? savedText,
      autoFocus: typedText !== null,
      lengthLimit,
      errorMessage,
      onChangeText: changeText,
      onBlur: finishEditing,
    },
  };
}
