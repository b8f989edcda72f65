import { readFile } from 'node:fs/promises';
import { openScratchPool } from '@weeklane/dev/testing/vitestFixtures';
import { COLLECTIONS } from '@weeklane/domain';
import { expect, test } from 'vitest';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { MIGRATION_SCRIPTS } from '../../src/database/migrations';
import { pullChanges } from '../../src/sync/pull/pullChanges';
import { hasSyncJson, listSyncedColumns } from '../../src/sync/syncedTables';

const RELEASED_MIGRATION_COUNT = 12;
const userId = '00000000-0000-4000-8000-000000000001';
const boardId = '00000000-0000-4000-8000-000000000002';
const taskId = '00000000-0000-4000-8000-000000000005';

const EXPECTED_ROWS = {
  events: {
    id: '00000000-0000-4000-8000-000000000003',
    ownerId: userId,
    title: 'Holiday',
    start: '2027-06-10',
    end: '2027-06-12',
    allDay: true,
    notes: 'Pack "early"\n中文',
    reminderMin: 1440,
    color: 'teal',
    taskId: null,
    recurrence: null,
    exceptions: {},
    updatedAt: '2027-01-04T09:00:00.000Z',
  },
  tasks: {
    id: taskId,
    boardId,
    title: 'Send draft',
    description: 'With the footer',
    status: 'review',
    position: 1000.125,
    priority: 'high',
    assigneeId: userId,
    dueAt: '2027-01-12T16:00:00.000Z',
    estimateMinutes: 90,
    recurrence: null,
    successorId: null,
    completedAt: null,
    completedBy: null,
    createdBy: userId,
    updatedAt: '2027-01-04T10:00:00.250Z',
  },
  checklistItems: {
    id: '00000000-0000-4000-8000-000000000006',
    boardId,
    taskId,
    text: 'Footer',
    done: true,
    position: 1000,
    updatedAt: '2027-01-04T11:00:00.000Z',
  },
  activities: {
    id: '00000000-0000-4000-8000-000000000007',
    boardId,
    taskId,
    actorId: userId,
    kind: 'status',
    fromValue: 'todo',
    toValue: 'review',
    at: '2027-01-04T12:00:00.000Z',
  },
  comments: {
    id: '00000000-0000-4000-8000-000000000008',
    boardId,
    taskId,
    authorId: userId,
    text: 'Ready',
    createdAt: '2027-01-04T13:00:00.000Z',
    editedAt: null,
    updatedAt: '2027-01-04T13:00:00.000Z',
  },
};

const pool = await openScratchPool();
await migrateDatabase(pool, Object.fromEntries(Object.entries(MIGRATION_SCRIPTS).slice(0, RELEASED_MIGRATION_COUNT)));
await pool.query(await readFile(new URL('release-1.0.0.sql', import.meta.url), 'utf8'));
await migrateDatabase(pool);

test.each(Object.entries(EXPECTED_ROWS))(
  '%s of release 1.0.0 download whole after the upgrade',
  async (collection, expectedRow) => {
    const pageJson = await pullChanges(pool, userId);

    expect(JSON.parse(String(pageJson))).toHaveProperty(['changes', collection], [expectedRow]);
  },
);

test.each(COLLECTIONS.filter(hasSyncJson))('"syncJson" of %s has the fields of the row schema', async (collection) => {
  const { rows } = await pool.query<{ field: string }>(
    `select json_object_keys("syncJson"::json) as field from "${collection}"`,
  );

  expect(new Set(rows.map(({ field }) => field))).toEqual(new Set(listSyncedColumns(collection)));
});
