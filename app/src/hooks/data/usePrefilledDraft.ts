import { useState } from 'react';
import { useDraft } from './useDraft';

interface PrefilledDraft {
  text: string;
  changeText: (text: string) => void;
  /** Call it after saving. `text` keeps its value. */
  clearDraft: () => void;
}

/** Like useDraft, for a field that opens with `initialText` when there is no draft. */
export function usePrefilledDraft(draftKey: string, initialText: string): PrefilledDraft {
  const [draft, setDraft] = useDraft(draftKey);
  const [text, setText] = useState(draft || initialText);

  function changeText(nextText: string): void {
    setText(nextText);
    setDraft(nextText);
  }

  return { text, changeText, clearDraft: () => setDraft('') };
}
