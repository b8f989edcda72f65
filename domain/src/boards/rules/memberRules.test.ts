import { expect, test } from 'vitest';
import {
  BOARD_ID,
  buildBoard,
  buildDataset,
  buildTask,
  buildUser,
  createTestId,
  MEMBER_ID,
  NOW,
  OWNER_ID,
  runMutation,
} from '../../../test/builders';
import { findMember, listCurrentMembers } from '../members';

const MEMBER_REFERENCE = { boardId: BOARD_ID, userId: MEMBER_ID };

test('removeMember unassigns only the tasks of that member', () => {
  const memberTask = buildTask({ assigneeId: MEMBER_ID });
  const ownerTask = buildTask({ assigneeId: OWNER_ID });
  const data = buildDataset({ tasks: [memberTask, ownerTask] });

  runMutation(data, { type: 'removeMember', args: MEMBER_REFERENCE });

  expect(data.tasks.get(memberTask.id)?.assigneeId).toBeNull();
  expect(data.tasks.get(ownerTask.id)?.assigneeId).toBe(OWNER_ID);
});

test('removeMember keeps the name of the former member', () => {
  const data = buildDataset();

  runMutation(data, { type: 'removeMember', args: MEMBER_REFERENCE });

  expect(findMember(data, BOARD_ID, MEMBER_ID)).toMatchObject({ displayName: 'Jon O.', leftAt: NOW });
});

test('leaveBoard copies the completion times to the user', () => {
  const task = buildTask({ status: 'done' });
  const data = buildDataset({
    users: [buildUser({ id: MEMBER_ID })],
    tasks: [{ ...task, completedBy: MEMBER_ID, completedAt: NOW }],
  });

  runMutation(data, { type: 'leaveBoard', args: { boardId: BOARD_ID } }, { actorId: MEMBER_ID });

  expect(data.users.get(MEMBER_ID)?.leftBoardCompletions).toEqual({ [BOARD_ID]: [NOW] });
});

test('transferOwnership swaps the two roles', () => {
  const data = buildDataset();

  runMutation(data, { type: 'transferOwnership', args: MEMBER_REFERENCE });

  expect(listCurrentMembers(data, BOARD_ID)).toMatchObject([
    { userId: MEMBER_ID, role: 'owner' },
    { userId: OWNER_ID, role: 'member' },
  ]);
});

test('the previous owner can leave after a transfer', () => {
  const data = buildDataset();
  runMutation(data, { type: 'transferOwnership', args: MEMBER_REFERENCE });

  runMutation(data, { type: 'leaveBoard', args: { boardId: BOARD_ID } });

  expect(listCurrentMembers(data, BOARD_ID)).toMatchObject([{ userId: MEMBER_ID }]);
});

test('removeMember rejects the owner as its target', () => {
  const data = buildDataset();

  expect(() => runMutation(data, { type: 'removeMember', args: { boardId: BOARD_ID, userId: OWNER_ID } })).toThrow(
    'owns boardId',
  );
});

test('transferOwnership rejects a recipient who is at the board limit', () => {
  const boards = Array.from({ length: 3 }, () => buildBoard({ id: createTestId(), ownerId: MEMBER_ID }));
  const data = buildDataset({ users: [buildUser({ id: MEMBER_ID })], boards });

  expect(() => runMutation(data, { type: 'transferOwnership', args: MEMBER_REFERENCE })).toThrow(
    'exceeds maxActiveBoards=3',
  );
});
