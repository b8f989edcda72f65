import { isValidRequiredText, MAX_COMMENT_LENGTH, type Task } from '@weeklane/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useData } from '../data/useData';
import { useDraft } from '../data/useDraft';
import { useMutate } from '../data/useMutate';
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
  const { database } = useSession().engine;
  const mutate = useMutate();
  const [draft, setDraft] = useDraft(`newComment:${taskId}`);
  const [edit, setEdit] = useCommentEdit(taskId);
  // Chosen in advance, so that a double tap cannot create two comments.
  const [newCommentId, setNewCommentId] = useState(createId);
  const hasUnsavedEdit = useData((data) => edit !== null && edit.text !== data.comments.get(edit.commentId)?.text);
  const text = edit?.text ?? draft;
  const canSubmit = isValidRequiredText(text, MAX_COMMENT_LENGTH);

  function createComment(): void {
    if (mutate({ type: 'createComment', args: { boardId, taskId, commentId: newCommentId, text } })) {
      setDraft('');
      setNewCommentId(createId());
      onCreate(newCommentId);
    }
  }

  function saveEdit(commentId: string): void {
    if (!hasUnsavedEdit || mutate({ type: 'updateComment', args: { boardId, taskId, commentId, text } })) {
      setEdit(null);
    }
  }

  function submitText(): void {
    if (edit) {
      saveEdit(edit.commentId);
    } else {
      createComment();
    }
  }

  // The text of a deleted task is unreachable. Submitting it records a rejection, whose text the user can copy.
  const onUnmount = useEffectEvent(() => {
    if (canSubmit && !database.data.tasks.get(taskId)) {
      submitText();
    }
  });
  useEffect(() => () => onUnmount(), []);

  return {
    text,
    editedCommentId: edit?.commentId,
    hasUnsavedEdit,
    canSubmit,
    changeText: (nextText) => (edit ? setEdit({ ...edit, text: nextText }) : setDraft(nextText)),
    submitText,
    cancelEdit: () => setEdit(null),
  };
}
