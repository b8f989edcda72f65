import { expect, test } from 'vitest';
import {
  BOARD_ID,
  buildBoard,
  buildDataset,
  buildEvent,
  buildTask,
  createTestId,
  MEMBER_ID,
  NOW,
  runMutation,
} from '../../test/builders';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { addMinutesToInstant } from '../time/durations';
import { searchDataset, type SearchGroup } from './searchDataset';
import { parseSearchTerms } from './searchTerms';

function runSearch(data: Dataset, query: string): SearchGroup[] {
  return searchDataset(data, { terms: parseSearchTerms(query), now: NOW, today: '2027-01-12', limit: 3 });
}

function listResultIds(data: Dataset, query: string): string[] {
  return runSearch(data, query).flatMap((group) => group.results.map((result) => result.id));
}

function addComment(data: Dataset, task: Task, text: string): void {
  runMutation(data, {
    type: 'createComment',
    args: { boardId: BOARD_ID, taskId: task.id, commentId: createTestId(), text },
  });
}

test('results are grouped by kind', () => {
  const task = buildTask({ title: 'Call the client' });
  const data = buildDataset({ tasks: [task], events: [buildEvent({ notes: 'With the client' })] });
  runMutation(data, {
    type: 'createChecklistItem',
    args: { boardId: BOARD_ID, taskId: task.id, itemId: createTestId(), text: 'Client list' },
  });
  addComment(data, task, 'The client agreed');

  const groups = runSearch(data, 'client');

  expect(groups.map((group) => group.kind)).toEqual(['board', 'task', 'event', 'checklistItem', 'comment']);
});

test.each([
  { query: 'CAFE', expected: ['task'] },
  { query: 'ménu', expected: ['task'] },
  { query: ' menu   caf ', expected: ['task'] },
  { query: 'menu prices', expected: ['task'] },
  { query: 'menu logo', expected: [] },
  { query: '.*', expected: [] },
  { query: '  ', expected: [] },
])('query=$query returns $expected', ({ query, expected }) => {
  const data = buildDataset({ tasks: [buildTask({ id: 'task', title: 'Café menu', description: 'New prices' })] });

  expect(listResultIds(data, query)).toEqual(expected);
});

test('a word prefix ranks before a match inside a word, and that before a match in the description', () => {
  const tasks = [
    buildTask({ id: 'infix', title: 'Quarterly report' }),
    buildTask({ id: 'prefix', title: 'Teaser artwork' }),
    buildTask({ id: 'description', title: 'Poster', description: 'Artwork' }),
  ];

  expect(listResultIds(buildDataset({ tasks }), 'art')).toEqual(['prefix', 'infix', 'description']);
});

test('a completed task ranks after an open one', () => {
  const tasks = [buildTask({ id: 'open' }), buildTask({ id: 'completed', status: 'done' })];

  expect(listResultIds(buildDataset({ tasks }), 'draft')).toEqual(['open', 'completed']);
});

test('a task of an archived board ranks after one of an active board', () => {
  const archivedBoard = buildBoard({ id: createTestId(), archived: true });
  const tasks = [buildTask({ id: 'active' }), buildTask({ id: 'archived', boardId: archivedBoard.id })];

  expect(listResultIds(buildDataset({ boards: [archivedBoard], tasks }), 'draft')).toEqual(['active', 'archived']);
});

test('upcoming events rank by date, before past ones', () => {
  const events = ['2027-01-11', '2027-03-01', '2027-01-12'].map((date) =>
    buildEvent({ id: date, start: date, end: date, allDay: true }),
  );

  expect(listResultIds(buildDataset({ events }), 'dentist')).toEqual(['2027-01-12', '2027-03-01', '2027-01-11']);
});

test('a group above the limit keeps the most recently changed rows and counts all', () => {
  const tasks = [40, 2, 90, 70, 30, 60, 1, 80, 50, 20, 3, 10].map((ageMinutes) =>
    buildTask({ id: `age-${ageMinutes}`, updatedAt: addMinutesToInstant(NOW, -ageMinutes) }),
  );

  const groups = runSearch(buildDataset({ tasks }), 'draft');

  expect(groups).toMatchObject([{ matchCount: 12, results: [{ id: 'age-1' }, { id: 'age-2' }, { id: 'age-3' }] }]);
});

test('an open task ranks first among more matches than a scan collects', () => {
  const completedTasks = Array.from({ length: 300 }, () => buildTask({ status: 'done' }));
  const data = buildDataset({ tasks: [buildTask({ id: 'open' }), ...completedTasks] });

  expect(listResultIds(data, 'draft')[0]).toBe('open');
});

test('matchCount stops at 200', () => {
  const data = buildDataset({ tasks: Array.from({ length: 300 }, () => buildTask()) });

  expect(runSearch(data, 'draft')).toMatchObject([{ matchCount: 200 }]);
});

test('a renamed task is indexed again', () => {
  const task = buildTask({ id: 'task' });
  const data = buildDataset({ tasks: [task] });
  runSearch(data, 'invoice');

  data.tasks.set({ ...task, title: 'Send invoice' });

  expect(listResultIds(data, 'invoice')).toEqual(['task']);
});

test('a comment matches the name of a mentioned member', () => {
  const task = buildTask();
  const data = buildDataset({ tasks: [task] });
  addComment(data, task, `Thanks <@${MEMBER_ID}>`);

  expect(runSearch(data, '@jon')).toMatchObject([{ results: [{ displayText: 'Thanks @Jon O.' }] }]);
});
