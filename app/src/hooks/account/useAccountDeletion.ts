import {
  DomainError,
  listActiveBoards,
  listArchivedBoards,
  summarizeBoard,
  type Board,
  type BoardSummary,
  type Dataset,
} from '@weeklane/domain';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../context/TimeContext';
import { useShowToast } from '../../context/ToastContext';
import { requestAccountDeletion } from '../../services/api/accountApi';
import { clearStorage } from '../../services/storage/KeyValueStorage';
import { requireCompletedSync } from '../../sync/requireCompletedSync';
import { useData } from '../data/useData';
import { useRequest } from '../feedback/useRequest';
import { useErasureDateText } from './useErasureDateText';
import { useSignOut } from './useSignOut';

interface AccountDeletion {
  ownedBoards: BoardSummary[];
  erasureDateText: string;
  isBusy: boolean;
  errorMessage: string | null;
  deleteAccount: () => void;
}

function listOwnedBoards(data: Dataset, userId: string): Board[] {
  return [...listActiveBoards(data), ...listArchivedBoards(data)].filter((board) => board.ownerId === userId);
}

/** A transfer that the server rejects gives the user back a board whose deletion they have not confirmed. */
function assertBoardsConfirmed(ownedBoards: Board[], confirmedBoards: BoardSummary[]): void {
  const unconfirmedBoard = ownedBoards.find(({ id }) => !confirmedBoards.some(({ board }) => board.id === id));
  if (unconfirmedBoard) {
    throw new DomainError(409, 'owned_boards_changed', `The deletion of boardId=${unconfirmedBoard.id} is unconfirmed`);
  }
}

export function useAccountDeletion(): AccountDeletion {
  const { api, engine, storage, userId } = useSession();
  const now = useNow();
  const signOut = useSignOut();
  const showToast = useShowToast();
  const erasureDateText = useErasureDateText(now);
  const ownedBoards = useData((data) => listOwnedBoards(data, userId).map((board) => summarizeBoard(data, board, now)));
  const { isBusy, errorMessage, startRequest } = useRequest();

  async function sendDeletionRequest(): Promise<void> {
    await requireCompletedSync(engine);
    assertBoardsConfirmed(listOwnedBoards(engine.database.data, userId), ownedBoards);
    await requestAccountDeletion(api);
    await signOut();
    // A sync that receives its 401 before the response above expires the session, which keeps drafts in storage.
    await clearStorage(storage);
    showToast({ message: `Your account will be erased on ${erasureDateText}.` });
  }

  return { ownedBoards, erasureDateText, isBusy, errorMessage, deleteAccount: () => startRequest(sendDeletionRequest) };
}
