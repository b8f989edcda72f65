import { isValidRequiredText, MAX_COMMENT_LENGTH, type Task } from '@weeklane/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useData } from '../data/useData';
import { useDraft } from '../data/useDraft';
import { useMutate } from '../data/useMutate';
import { useDraftRecovery, type DraftMutation } from '../tasks/useDraftRecovery';
import { useCommentEdit } from './useCommentEdit';

interface CommentComposerState {
  /** Encoded. The edit's text during an edit, and otherwise the draft of a new comment. */
  text: string;
  editedCommentId: string | undefined;
  hasUnsavedEdit: boolean;
  canSubmit: boolean;
  changeText: (text: string) => void;
  submitText: () => void;
  cancelEdit: () => void;
}

export function useCommentComposer(
  { id: taskId, boardId }: Task,
  onCreate: (commentId: string) => void,
): CommentComposerState {
  const { createId } = useServices();
  const mutate = useMutate();
  const recoverDraft = useDraftRecovery();
  const [draft, setDraft] = useDraft(`newComment:${taskId}`);
  const [edit, setEdit] = useCommentEdit(taskId);
  // Chosen in advance, so that a double tap cannot create two comments.
  const [newCommentId, setNewCommentId] = useState(createId);
  const hasUnsavedEdit = useData((data) => edit !== null && edit.text !== data.comments.get(edit.commentId)?.text);
  const text = edit?.text ?? draft;
  const createMutation: DraftMutation = {
    type: 'createComment',
    args: { boardId, taskId, commentId: newCommentId, text: draft },
  };
  const updateMutation: DraftMutation | null =
    edit && hasUnsavedEdit ? { type: 'updateComment', args: { boardId, taskId, ...edit } } : null;

  function createComment(): void {
    if (mutate(createMutation)) {
      setDraft('');
      setNewCommentId(createId());
      onCreate(newCommentId);
    }
  }

  function saveEdit(): void {
    if (!updateMutation || mutate(updateMutation)) {
      setEdit(null);
    }
  }

  const onUnmount = useEffectEvent(() => {
    if (updateMutation) {
      recoverDraft(updateMutation);
    }
    if (draft.trim() !== '') {
      recoverDraft(createMutation);
    }
  });
  useEffect(() => () => onUnmount(), []);

  return {
    text,
    editedCommentId: edit?.commentId,
    hasUnsavedEdit,
    canSubmit: isValidRequiredText(text, MAX_COMMENT_LENGTH),
    changeText: (nextText) => (edit ? setEdit({ ...edit, text: nextText }) : setDraft(nextText)),
    submitText: edit ? saveEdit : createComment,
    cancelEdit: () => setEdit(null),
  };
}
