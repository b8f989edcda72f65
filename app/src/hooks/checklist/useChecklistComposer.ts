import { countCharacters, MAX_CHECKLIST_TEXT_LENGTH, type Task } from '@weeklane/domain';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import { splitLines } from '../../services/formatting/textLines';
import { useDraft } from '../data/useDraft';
import { useMutate } from '../data/useMutate';
import { useDraftRecovery, type DraftMutation } from '../tasks/useDraftRecovery';

interface ChecklistComposerState {
  text: string;
  errorMessage: string | null;
  changeText: (text: string) => void;
  submitText: () => void;
}

function isTooLong(line: string): boolean {
  return countCharacters(line) > MAX_CHECKLIST_TEXT_LENGTH;
}

export function useChecklistComposer(task: Task): ChecklistComposerState {
  const { createId } = useServices();
  const mutate = useMutate();
  const recoverDraft = useDraftRecovery();
  const [draft, setDraft] = useDraft(`newChecklistItem:${task.id}`);

  function buildMutation(text: string): DraftMutation {
    return { type: 'createChecklistItem', args: { boardId: task.boardId, taskId: task.id, itemId: createId(), text } };
  }

  /** Adds one item for each line. The lines that cannot be added stay in the field. */
  function addItems(text: string): void {
    const remainingLines: string[] = [];
    for (const line of splitLines(text)) {
      if (isTooLong(line) || !mutate(buildMutation(line))) {
        remainingLines.push(line);
      }
    }
    setDraft(remainingLines.join('\n'));
  }

  /** A line break that the draft did not have comes from a pasted list. */
  function changeText(text: string): void {
    if (text.includes('\n') && !draft.includes('\n')) {
      addItems(text);
    } else {
      setDraft(text);
    }
  }

  const onUnmount = useEffectEvent(() => {
    if (draft.trim() !== '') {
      recoverDraft(buildMutation(draft));
    }
  });
  useEffect(() => () => onUnmount(), []);

  return {
    text: draft,
    errorMessage: splitLines(draft).some(isTooLong) ? 'Shorten this to add it.' : null,
    changeText,
    submitText: () => addItems(draft),
  };
}
