import { expect, test } from 'vitest';
import { guessListStatuses } from './guessListStatuses';

test.each([
  ['DONE! 🙌', 'done'],
  ['Not done', 'todo'],
  ['Zu erledigen', 'todo'],
  ['Ready for development', 'todo'],
  ['Ready for QA', 'review'],
  ['Work in progress', 'in_progress'],
  ['Terminé', 'done'],
  ['作業中', 'in_progress'],
  ['В работе', 'in_progress'],
  ['완료', 'done'],
  ['Abandoned', 'todo'],
])('a list named %s is guessed as %s', (listName, expectedStatus) => {
  expect(guessListStatuses([listName])).toEqual([expectedStatus]);
});

test('unknown names run from todo to done', () => {
  expect(guessListStatuses(['Seed', 'Sprout', 'Harvest'])).toEqual(['todo', 'in_progress', 'done']);
});

test('an unknown name before the in-progress list is todo', () => {
  expect(guessListStatuses(['Backlog', 'Ready', 'Doing'])).toEqual(['todo', 'todo', 'in_progress']);
});

test('an unknown name after the done list is todo', () => {
  expect(guessListStatuses(['Doing', 'Done', 'Suppliers'])).toEqual(['in_progress', 'done', 'todo']);
});

test('seven lists with unknown names are all todo', () => {
  const statuses = guessListStatuses(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);

  expect(new Set(statuses)).toEqual(new Set(['todo']));
});
