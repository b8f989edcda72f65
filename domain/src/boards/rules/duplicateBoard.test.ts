import { expect, test } from 'vitest';
import {
  BOARD_ID,
  buildBoard,
  buildDataset,
  buildTask,
  createTestId,
  MEMBER_ID,
  NOW,
  OWNER_ID,
  runMutation,
} from '../../../test/builders';
import { sortByPosition } from '../../common/positions';
import { listNotificationDrafts } from '../../notifications/notificationDrafts';
import type { Dataset } from '../../sync/Dataset';
import type { RuleResult } from '../../sync/rules';
import type { Task } from '../../tasks/taskSchemas';
import { listCurrentMembers } from '../members';

const NEW_BOARD_ID = createTestId();

function duplicateBoard(data: Dataset): RuleResult {
  const args = { boardId: NEW_BOARD_ID, sourceBoardId: BOARD_ID, name: 'Client B' };
  return runMutation(data, { type: 'duplicateBoard', args });
}

function listCopiedTasks(data: Dataset): Task[] {
  return sortByPosition(data.tasks.listBy('boardId', NEW_BOARD_ID));
}

test('the copy has the new name and the color of the source', () => {
  const data = buildDataset();

  duplicateBoard(data);

  expect(data.boards.get(NEW_BOARD_ID)).toMatchObject({ name: 'Client B', color: 'violet' });
});

test('the actor is the only member of the copy', () => {
  const data = buildDataset();

  duplicateBoard(data);

  expect(listCurrentMembers(data, NEW_BOARD_ID)).toMatchObject([{ userId: OWNER_ID, role: 'owner' }]);
});

test('the copy of an archived board is active', () => {
  const data = buildDataset({ boards: [buildBoard({ archived: true })] });

  duplicateBoard(data);

  expect(data.boards.get(NEW_BOARD_ID)?.archived).toBe(false);
});

test('a copied task keeps its title, description, priority and estimate', () => {
  const fields = { title: 'Kick-off', description: 'Agenda', priority: 'high', estimateMinutes: 90 } as const;
  const data = buildDataset({ tasks: [buildTask(fields)] });

  duplicateBoard(data);

  expect(listCopiedTasks(data)).toMatchObject([fields]);
});

test('a copied task is open, has no due date and is assigned to the actor', () => {
  const data = buildDataset({ tasks: [buildTask({ status: 'done', assigneeId: MEMBER_ID, dueAt: NOW })] });

  duplicateBoard(data);

  expect(listCopiedTasks(data)).toMatchObject([
    { status: 'todo', assigneeId: OWNER_ID, dueAt: null, completedAt: null, completedBy: null },
  ]);
});

test('copied tasks are ordered by source column, then by position', () => {
  const data = buildDataset({
    tasks: [
      buildTask({ title: 'D', status: 'done', position: 1 }),
      buildTask({ title: 'B', status: 'todo', position: 4 }),
      buildTask({ title: 'C', status: 'review', position: 2 }),
      buildTask({ title: 'A', status: 'todo', position: 3 }),
    ],
  });

  duplicateBoard(data);

  expect(listCopiedTasks(data).map((task) => task.title)).toEqual(['A', 'B', 'C', 'D']);
});

test('only the latest instance of a recurring task is copied', () => {
  const latestTask = buildTask({ title: 'February invoice' });
  const completedTask = buildTask({ title: 'January invoice', status: 'done', successorId: latestTask.id });
  const data = buildDataset({ tasks: [completedTask, latestTask] });

  duplicateBoard(data);

  expect(listCopiedTasks(data)).toMatchObject([{ title: 'February invoice' }]);
});

test('a task whose successor was deleted is copied', () => {
  const data = buildDataset({ tasks: [buildTask({ title: 'Invoice', status: 'done', successorId: createTestId() })] });

  duplicateBoard(data);

  expect(listCopiedTasks(data)).toMatchObject([{ title: 'Invoice' }]);
});

test('a copied checklist keeps its order and is unchecked', () => {
  const task = buildTask();
  const itemFields = { boardId: BOARD_ID, taskId: task.id, done: true, updatedAt: NOW };
  const checklistItems = [
    { ...itemFields, id: createTestId(), text: 'Proofread', position: 2 },
    { ...itemFields, id: createTestId(), text: 'Write', position: 1 },
  ];
  const data = buildDataset({ tasks: [task], checklistItems });

  duplicateBoard(data);

  expect(sortByPosition(data.checklistItems.listBy('boardId', NEW_BOARD_ID))).toMatchObject([
    { text: 'Write', done: false },
    { text: 'Proofread', done: false },
  ]);
});

test('duplicateBoard causes no notification', () => {
  const rows = { tasks: [buildTask({ assigneeId: MEMBER_ID, dueAt: '2027-02-01T16:00:00.000Z' })] };
  const context = { data: buildDataset(rows), actorId: OWNER_ID, mutationId: createTestId(), writeTime: NOW, now: NOW };

  const { writes } = duplicateBoard(buildDataset(rows));

  expect(listNotificationDrafts(context, writes)).toEqual([]);
});
