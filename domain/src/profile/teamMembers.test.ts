import { expect, test } from 'vitest';
import {
  BOARD_ID,
  buildBoard,
  buildDataset,
  buildUser,
  createTestId,
  MEMBER_ID,
  NOW,
  OWNER_ID,
  runMutation,
} from '../../test/builders';
import { buildMember } from '../boards/members';
import { listMemberBoards, listTeamMembers } from './teamMembers';

const secondBoard = buildBoard({ id: createTestId(), name: 'Client B' });

test('listTeamMembers lists each other member once, sorted by sharedBoardCount', () => {
  const teo = buildUser({ id: createTestId(), displayName: 'Teo S.' });
  const members = [buildMember(BOARD_ID, teo, 'member', NOW), buildMember(secondBoard.id, teo, 'member', NOW)];
  const data = buildDataset({ boards: [secondBoard], members });

  expect(listTeamMembers(data, OWNER_ID)).toMatchObject([
    { displayName: 'Teo S.', sharedBoardCount: 2 },
    { displayName: 'Jon O.', sharedBoardCount: 1 },
  ]);
});

test('listTeamMembers omits a former member', () => {
  const data = buildDataset();

  runMutation(data, { type: 'removeMember', args: { boardId: BOARD_ID, userId: MEMBER_ID } });

  expect(listTeamMembers(data, OWNER_ID)).toEqual([]);
});

test('listMemberBoards omits a board that the user is not a member of', () => {
  const data = buildDataset({ boards: [secondBoard] });

  expect(listMemberBoards(data, MEMBER_ID)).toMatchObject([{ name: 'Client A' }]);
});
