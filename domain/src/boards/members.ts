import { deriveId } from '../common/deriveId';
import { compareStrings } from '../common/text';
import type { Dataset } from '../sync/Dataset';
import type { User } from '../users/userSchemas';
import type { Member } from './boardSchemas';

/** A user who joins a board again gets the id of their former row. */
export function buildMember(boardId: string, user: User, role: Member['role'], joinedAt: string): Member {
  const { id: userId, displayName, avatarUrl } = user;
  return {
    id: deriveId(boardId, `member:${userId}`),
    boardId,
    userId,
    role,
    displayName,
    avatarUrl,
    joinedAt,
    leftAt: null,
  };
}

/** Finds a current or former member. */
export function findMember(data: Dataset, boardId: string, userId: string | null): Member | undefined {
  return data.members.listBy('boardId', boardId).find((member) => member.userId === userId);
}

export function findCurrentMember(data: Dataset, boardId: string, userId: string | null): Member | undefined {
  const member = findMember(data, boardId, userId);
  return member?.leftAt === null ? member : undefined;
}

/** Lists the owner first, then the others in the order in which they joined. */
export function listCurrentMembers(data: Dataset, boardId: string): Member[] {
  return data.members
    .listBy('boardId', boardId)
    .filter((member) => member.leftAt === null)
    .sort(
      (left, right) =>
        Number(right.role === 'owner') - Number(left.role === 'owner') || compareStrings(left.joinedAt, right.joinedAt),
    );
}

/** A new task on a board with one member belongs to that member. */
export function getDefaultAssigneeId(data: Dataset, boardId: string): string | null {
  const [firstMember, secondMember] = listCurrentMembers(data, boardId);
  return firstMember && !secondMember ? firstMember.userId : null;
}
