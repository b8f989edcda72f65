import { expect, test } from 'vitest';
import { buildDataset, buildTask, createTestId, MEMBER_ID, NOW, OWNER_ID } from '../../test/builders';
import type { RowOperation } from '../sync/rules';
import type { Task } from '../tasks/taskSchemas';
import { getDeliveryTime, listNotificationDrafts } from './notificationDrafts';

const IN_TWO_HOURS = '2027-01-12T11:00:00.000Z';
const IN_THREE_DAYS = '2027-01-15T09:00:00.000Z';

/** The owner created the task. */
function listDrafts(
  actorId: string,
  fields: Partial<Task>,
  changes: Partial<Task>,
  operation: RowOperation = 'update',
) {
  const task = buildTask(fields);
  const data = buildDataset({ tasks: operation === 'update' ? [task] : [] });
  const context = { data, actorId, mutationId: createTestId(), writeTime: NOW, now: NOW };
  return listNotificationDrafts(context, [{ operation, collection: 'tasks', row: { ...task, ...changes } }]);
}

test('an assignment notifies the new assignee', () => {
  expect(listDrafts(OWNER_ID, {}, { assigneeId: MEMBER_ID })).toMatchObject([{ kind: 'assigned', userId: MEMBER_ID }]);
});

test('a self-assignment notifies nobody', () => {
  expect(listDrafts(MEMBER_ID, {}, { assigneeId: MEMBER_ID })).toEqual([]);
});

test('a restore is not an assignment', () => {
  expect(listDrafts(OWNER_ID, { assigneeId: MEMBER_ID }, {}, 'restore')).toEqual([]);
});

test.each([
  { actor: 'creator', actorId: OWNER_ID, expectedUserId: MEMBER_ID },
  { actor: 'assignee', actorId: MEMBER_ID, expectedUserId: OWNER_ID },
])('a status change by the $actor notifies only the other user', ({ actorId, expectedUserId }) => {
  const drafts = listDrafts(actorId, { assigneeId: MEMBER_ID }, { status: 'review' });

  expect(drafts).toMatchObject([{ kind: 'statusChange', userId: expectedUserId, value: 'review' }]);
});

test('a status change notifies a user who is both creator and assignee once', () => {
  expect(listDrafts(MEMBER_ID, { assigneeId: OWNER_ID }, { status: 'review' })).toHaveLength(1);
});

test('moving an own task with a deadline causes no draft', () => {
  expect(listDrafts(OWNER_ID, { assigneeId: OWNER_ID, dueAt: IN_THREE_DAYS }, { status: 'review' })).toEqual([]);
});

test('a due-soon draft is delivered 24 hours before dueAt', () => {
  const drafts = listDrafts(OWNER_ID, { assigneeId: OWNER_ID }, { dueAt: IN_THREE_DAYS });

  expect(drafts.map(getDeliveryTime)).toEqual(['2027-01-14T09:00:00.000Z']);
});

test('a dueAt within 24 hours that the assignee sets causes no draft', () => {
  expect(listDrafts(OWNER_ID, { assigneeId: OWNER_ID }, { dueAt: IN_TWO_HOURS })).toEqual([]);
});

test('a dueAt in the past causes no draft', () => {
  expect(listDrafts(MEMBER_ID, { assigneeId: OWNER_ID }, { dueAt: '2027-01-11T09:00:00.000Z' })).toEqual([]);
});

test('reopening a task schedules its due-soon notification again', () => {
  const drafts = listDrafts(
    OWNER_ID,
    { assigneeId: OWNER_ID, dueAt: IN_THREE_DAYS, status: 'done' },
    { status: 'todo' },
  );

  expect(drafts).toMatchObject([{ kind: 'dueSoon', value: IN_THREE_DAYS }]);
});
