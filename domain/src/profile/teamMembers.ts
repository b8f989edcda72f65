import type { Board, Member } from '../boards/boardSchemas';
import { listActiveBoards, listArchivedBoards } from '../boards/boardSummaries';
import { findCurrentMember } from '../boards/members';
import { memoizeByReference } from '../common/memoizeByReference';
import { compareStrings, foldText } from '../common/text';
import type { Dataset } from '../sync/Dataset';

export interface TeamMember extends Pick<Member, 'userId' | 'displayName' | 'avatarUrl'> {
  sharedBoardCount: number;
}

const groupMembersByUser = memoizeByReference((members: readonly Member[]) => {
  const teamMembersByUserId = new Map<string, TeamMember>();
  for (const { userId, displayName, avatarUrl } of members.filter((member) => member.leftAt === null)) {
    const sharedBoardCount = (teamMembersByUserId.get(userId)?.sharedBoardCount ?? 0) + 1;
    teamMembersByUserId.set(userId, { userId, displayName, avatarUrl, sharedBoardCount });
  }
  return [...teamMembersByUserId.values()].sort(
    (left, right) =>
      right.sharedBoardCount - left.sharedBoardCount ||
      compareStrings(foldText(left.displayName), foldText(right.displayName)),
  );
});

/** `data` must be the dataset of `userId`. Sorted by `sharedBoardCount`, descending, then by name. */
export function listTeamMembers(data: Dataset, userId: string): TeamMember[] {
  return groupMembersByUser(data.members.listAll()).filter((member) => member.userId !== userId);
}

/** Lists the boards in `data` that `userId` is a current member of, archived ones last. */
export function listMemberBoards(data: Dataset, userId: string): Board[] {
  return [...listActiveBoards(data), ...listArchivedBoards(data)].filter((board) =>
    findCurrentMember(data, board.id, userId),
  );
}
