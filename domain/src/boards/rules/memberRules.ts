import { DomainError } from '../../common/DomainError';
import { assertCanOwnAnotherBoard } from '../../plans/planLimits';
import type { Dataset } from '../../sync/Dataset';
import type { MutationArgs } from '../../sync/mutationSchemas';
import type { RowWrite, RuleContext, RuleResult } from '../../sync/rules';
import { buildUnassignmentWrites } from '../../tasks/taskWrites';
import type { Board, Member } from '../boardSchemas';
import { findCurrentMember } from '../members';
import { requireOwnedBoard, requireReadableBoard } from '../permissions';

function requireCurrentMember(data: Dataset, boardId: string, userId: string): Member {
  const member = findCurrentMember(data, boardId, userId);
  if (!member) {
    throw new DomainError(404, 'member_not_found', `userId=${userId} is not a member of boardId=${boardId}`);
  }
  return member;
}

/** Returns no write on another member's device, which does not hold this user's row. */
function buildCompletionSnapshotWrites(data: Dataset, { boardId, userId }: Member): RowWrite[] {
  const user = data.users.get(userId);
  if (!user) {
    return [];
  }
  const completionTimes = data.tasks
    .listBy('boardId', boardId)
    .flatMap((task) => (task.completedBy === userId && task.completedAt ? [task.completedAt] : []));
  const leftBoardCompletions = { ...user.leftBoardCompletions, [boardId]: completionTimes.sort() };
  return [{ operation: 'update', collection: 'users', row: { ...user, leftBoardCompletions } }];
}

function endMembership(context: RuleContext, board: Board, userId: string): RuleResult {
  const { data, writeTime } = context;
  if (board.ownerId === userId) {
    throw new DomainError(409, 'owner_cannot_leave', `userId=${userId} owns boardId=${board.id}`);
  }
  const member = requireCurrentMember(data, board.id, userId);
  return {
    writes: [
      ...buildUnassignmentWrites(data, context, member),
      ...buildCompletionSnapshotWrites(data, member),
      { operation: 'update', collection: 'members', row: { ...member, avatarUrl: null, leftAt: writeTime } },
    ],
  };
}

export function leaveBoard(context: RuleContext, { boardId }: MutationArgs['leaveBoard']): RuleResult {
  return endMembership(context, requireReadableBoard(context.data, boardId, context.actorId), context.actorId);
}

export function removeMember(context: RuleContext, { boardId, userId }: MutationArgs['removeMember']): RuleResult {
  return endMembership(context, requireOwnedBoard(context.data, boardId, context.actorId), userId);
}

/** Has its own error code, because the actor cannot raise the recipient's limit by buying Pro. */
function assertCanReceiveBoard(data: Dataset, recipientId: string, now: string): void {
  try {
    assertCanOwnAnotherBoard(data, recipientId, now);
  } catch (error) {
    throw error instanceof DomainError ? new DomainError(402, 'recipient_board_limit', error.message) : error;
  }
}

export function transferOwnership(
  { data, actorId, now }: RuleContext,
  { boardId, userId }: MutationArgs['transferOwnership'],
): RuleResult {
  const board = requireOwnedBoard(data, boardId, actorId);
  if (userId === actorId) {
    return { writes: [] };
  }
  const previousOwner = requireCurrentMember(data, boardId, actorId);
  const nextOwner = requireCurrentMember(data, boardId, userId);
  if (data.users.get(userId)?.deletionRequestedAt) {
    throw new DomainError(409, 'account_deletion_pending', `userId=${userId} has requested account deletion`);
  }
  if (!board.archived) {
    assertCanReceiveBoard(data, userId, now);
  }
  return {
    writes: [
      { operation: 'update', collection: 'boards', row: { ...board, ownerId: userId } },
      { operation: 'update', collection: 'members', row: { ...previousOwner, role: 'member' } },
      { operation: 'update', collection: 'members', row: { ...nextOwner, role: 'owner' } },
    ],
  };
}
