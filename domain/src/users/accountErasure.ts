import type { Member } from '../boards/boardSchemas';
import type { Dataset } from '../sync/Dataset';
import type { RowWrite } from '../sync/rules';
import { buildUnassignmentWrites, type ActivityContext } from '../tasks/taskWrites';
import { addMinutesToInstant, MINUTES_PER_DAY } from '../time/durations';

/** A deletion request can be cancelled for this long. */
export const ERASURE_DELAY_DAYS = 14;

const DELETED_USER_NAME = 'Deleted user';

export function getErasureTime(deletionRequestedAt: string): string {
  return addMinutesToInstant(deletionRequestedAt, ERASURE_DELAY_DAYS * MINUTES_PER_DAY);
}

function buildAnonymizationWrites(data: Dataset, context: ActivityContext, member: Member): RowWrite[] {
  const row = {
    ...member,
    displayName: DELETED_USER_NAME,
    avatarUrl: null,
    leftAt: member.leftAt ?? context.writeTime,
  };
  return [...buildUnassignmentWrites(data, context, member), { operation: 'update', collection: 'members', row }];
}

/**
 * Returns the writes to board scopes that erase the account of `context.actorId`. Its boards are deleted. On every
 * other board, one that it has left included, its tasks are unassigned and its `members` row becomes anonymous.
 */
export function buildErasureWrites(data: Dataset, context: ActivityContext): RowWrite[] {
  return data.members.listBy('userId', context.actorId).flatMap((member): RowWrite[] => {
    const board = data.boards.get(member.boardId);
    return board?.ownerId === member.userId
      ? [{ operation: 'delete', collection: 'boards', row: board }]
      : buildAnonymizationWrites(data, context, member);
  });
}
