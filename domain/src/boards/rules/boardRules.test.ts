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
} from '../../../test/builders';
import type { Dataset } from '../../sync/Dataset';
import type { Board } from '../boardSchemas';
import { listCurrentMembers } from '../members';

const NEW_BOARD_ID = createTestId();

function buildOtherBoards(boardCount: number, fields: Partial<Board> = {}): Board[] {
  return Array.from({ length: boardCount }, () => buildBoard({ id: createTestId(), ...fields }));
}

function createBoard(data: Dataset): void {
  runMutation(data, { type: 'createBoard', args: { boardId: NEW_BOARD_ID, name: 'Client B', color: 'teal' } });
}

test('createBoard makes the actor its owner and only member', () => {
  const data = buildDataset();

  createBoard(data);

  expect(listCurrentMembers(data, NEW_BOARD_ID)).toMatchObject([{ userId: OWNER_ID, role: 'owner' }]);
});

test.each([
  ['Free', buildUser()],
  ['lapsed Pro', buildUser({ plan: 'pro', proExpiresAt: NOW })],
])('createBoard rejects a fourth active board on %s', (_planName, user) => {
  const data = buildDataset({ users: [user], boards: buildOtherBoards(2) });

  expect(() => createBoard(data)).toThrow('exceeds maxActiveBoards=3');
});

test.each([
  ['archived boards', { archived: true }],
  ['boards of other owners', { ownerId: MEMBER_ID }],
])('the board limit ignores %s', (_description, fields) => {
  const data = buildDataset({ boards: buildOtherBoards(3, fields) });

  createBoard(data);

  expect(data.boards.get(NEW_BOARD_ID)?.name).toBe('Client B');
});

test('updateBoard rejects unarchiving at the board limit', () => {
  const data = buildDataset({ boards: [buildBoard({ archived: true }), ...buildOtherBoards(3)] });

  expect(() => runMutation(data, { type: 'updateBoard', args: { boardId: BOARD_ID, archived: false } })).toThrow(
    'exceeds maxActiveBoards=3',
  );
});

test('updateBoard rejects renaming an archived board', () => {
  const data = buildDataset({ boards: [buildBoard({ archived: true })] });

  expect(() => runMutation(data, { type: 'updateBoard', args: { boardId: BOARD_ID, name: 'Client B' } })).toThrow(
    'is archived',
  );
});
