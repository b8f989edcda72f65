import { expect, test } from 'vitest';
import { buildBoard, buildDataset, buildTask, MEMBER_ID, NOW, OWNER_ID } from '../../test/builders';
import { createDueTaskSelector, listPlannableTasks } from './plannerQueries';

test('listPlannableTasks returns only the open tasks of the user', () => {
  const data = buildDataset({
    tasks: [
      buildTask({ title: 'Open', assigneeId: OWNER_ID }),
      buildTask({ title: 'Done', assigneeId: OWNER_ID, status: 'done' }),
      buildTask({ title: 'Reassigned', assigneeId: MEMBER_ID }),
      buildTask({ title: 'Unassigned' }),
    ],
  });

  expect(listPlannableTasks(data, OWNER_ID).map(({ title }) => title)).toEqual(['Open']);
});

test('listPlannableTasks skips archived boards', () => {
  const data = buildDataset({ boards: [buildBoard({ archived: true })], tasks: [buildTask({ assigneeId: OWNER_ID })] });

  expect(listPlannableTasks(data, OWNER_ID)).toEqual([]);
});

test('the due task selector requires an estimate and a deadline in the range', () => {
  const fields = { assigneeId: OWNER_ID, estimateMinutes: 60, dueAt: '2027-01-13T16:00:00.000Z' };
  const data = buildDataset({
    tasks: [
      buildTask({ ...fields, title: 'Due' }),
      buildTask({ ...fields, title: 'Unestimated', estimateMinutes: null }),
      buildTask({ ...fields, title: 'Overdue', dueAt: '2027-01-11T16:00:00.000Z' }),
      buildTask({ ...fields, title: 'Later', dueAt: '2027-01-20T16:00:00.000Z' }),
    ],
  });
  const selectDueTasks = createDueTaskSelector(OWNER_ID, { start: NOW, end: '2027-01-19T00:00:00.000Z' });

  const tasks = selectDueTasks(data);

  expect(tasks.map(({ title }) => title)).toEqual(['Due']);
});
