import { getCommentDisplayText, type TaskComment } from '@weeklane/domain';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import { useMutate } from '../data/useMutate';
import { useCommentEdit } from './useCommentEdit';

interface CommentActions {
  copyComment: () => Promise<void>;
  startEdit: () => void;
  deleteComment: () => void;
}

export function useCommentActions(comment: TaskComment): CommentActions {
  const { id: commentId, boardId, taskId, text } = comment;
  const { copyText } = useServices();
  const { data } = useSession().engine.database;
  const showToast = useShowToast();
  const mutate = useMutate();
  const [edit, setEdit] = useCommentEdit(taskId);

  async function copyComment(): Promise<void> {
    await copyText(getCommentDisplayText(data, comment));
    showToast({ message: 'Comment copied' });
  }

  function startEdit(): void {
    if (edit && edit.text !== data.comments.get(edit.commentId)?.text) {
      showToast({ message: 'Save or cancel your current edit first.' });
    } else {
      setEdit({ commentId, text });
    }
  }

  function deleteComment(): void {
    if (mutate({ type: 'deleteComment', args: { boardId, taskId, commentId } }) && edit?.commentId === commentId) {
      setEdit(null);
    }
  }

  return { copyComment, startEdit, deleteComment };
}
