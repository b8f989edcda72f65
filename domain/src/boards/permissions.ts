import { DomainError } from '../common/DomainError';
import type { Dataset } from '../sync/Dataset';
import type { Board } from './boardSchemas';
import { findCurrentMember } from './members';

/** A board that the user cannot read is reported as missing, so that its existence stays private. */
export function requireReadableBoard(data: Dataset, boardId: string, userId: string): Board {
  const board = data.boards.get(boardId);
  if (!board || !findCurrentMember(data, boardId, userId)) {
    throw new DomainError(404, 'board_not_found', `boardId=${boardId} does not exist for userId=${userId}`);
  }
  return board;
}

export function assertNotArchived(board: Board): void {
  if (board.archived) {
    throw new DomainError(403, 'board_archived', `boardId=${board.id} is archived and read-only`);
  }
}

export function requireWritableBoard(data: Dataset, boardId: string, userId: string): Board {
  const board = requireReadableBoard(data, boardId, userId);
  assertNotArchived(board);
  return board;
}

export function requireOwnedBoard(data: Dataset, boardId: string, userId: string): Board {
  const board = requireReadableBoard(data, boardId, userId);
  if (board.ownerId !== userId) {
    throw new DomainError(403, 'owner_required', `userId=${userId} does not own boardId=${boardId}`);
  }
  return board;
}
