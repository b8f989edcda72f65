import { expect, test } from 'vitest';
import { buildComment } from '../../test/buildComment';
import { BOARD_ID, buildDataset, buildTask, runMutation } from '../../test/builders';
import { listTaskHistory } from './taskHistory';

test('listTaskHistory orders comments and activities by their creation time', () => {
  const task = buildTask();
  const comments = [
    buildComment(task, { text: 'Second', createdAt: '2027-01-12T12:00:00.000Z' }),
    buildComment(task, { text: 'First', createdAt: '2027-01-12T10:00:00.000Z', editedAt: '2027-01-12T13:00:00.000Z' }),
  ];
  const data = buildDataset({ tasks: [task], comments });
  runMutation(
    data,
    { type: 'moveTask', args: { boardId: BOARD_ID, taskId: task.id, status: 'review' } },
    { writeTime: '2027-01-12T11:00:00.000Z' },
  );

  const rows = listTaskHistory(data, task.id).map((entry) => entry.row);

  expect(rows).toMatchObject([{ text: 'First' }, { kind: 'status' }, { text: 'Second' }]);
});
