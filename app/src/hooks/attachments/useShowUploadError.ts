import { useSession } from '../../context/SessionContext';
import { useShowError } from '../feedback/useShowError';

/** Like useShowError, but tells the Paywall when the exceeded storage is another board owner's. */
export function useShowUploadError(): (boardId: string, errorCode: string) => void {
  const { userId, engine } = useSession();
  const showError = useShowError();
  return (boardId, errorCode) => {
    const isOwner = engine.database.data.boards.get(boardId)?.ownerId === userId;
    showError({ code: errorCode }, { isOwnerLimit: errorCode === 'storage_limit' && !isOwner });
  };
}
