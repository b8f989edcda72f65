import { listCurrentMembers, type Board, type Member } from '@weeklane/domain';
import { useSession } from '../../context/SessionContext';
import { useData } from '../data/useData';

export interface BoardAccess {
  board: Board;
  members: Member[];
  isOwner: boolean;
  /** True when the user may change the name and the color, and invite people. */
  canEditBoard: boolean;
}

/** Returns null when the board is not on this device. */
export function useBoardAccess(boardId: string): BoardAccess | null {
  const { userId } = useSession();
  const board = useData((data) => data.boards.get(boardId));
  const members = useData((data) => listCurrentMembers(data, boardId));
  if (!board) {
    return null;
  }
  const isOwner = board.ownerId === userId;
  return { board, members, isOwner, canEditBoard: isOwner && !board.archived };
}
