import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import type { MutationArgs } from '@weeklane/domain';
import { expect, test } from 'vitest';

const DUE_AT = '2027-01-12T17:00:00.000Z';

const server = await startServerForFile();

async function createFeedUrl(user: TestUser): Promise<string> {
  const response = await user.api.put<{ url: string }>('/me/feed', {});
  return response.data.url;
}

function fetchFeed(feedUrl: string): Promise<Response> {
  return fetch(server.url + new URL(feedUrl).pathname);
}

async function readFeedLines(user: TestUser): Promise<string[]> {
  const response = await fetchFeed(await createFeedUrl(user));
  return (await response.text()).split('\r\n');
}

async function createDeadline(fields: Partial<MutationArgs['createTask']> = {}) {
  const user = await TestUser.signUp(server.url);
  const task = await user.createTask(await user.createBoard(), { assigneeId: user.id, dueAt: DUE_AT, ...fields });
  return { user, task };
}

test('the feed is off by default', async () => {
  const user = await TestUser.signUp(server.url);

  expect((await user.api.get('/me/feed')).data).toEqual({ url: null });
});

test('the URL of a created feed can be read again', async () => {
  const user = await TestUser.signUp(server.url);

  const url = await createFeedUrl(user);

  expect((await user.api.get('/me/feed')).data).toEqual({ url });
});

test('the feed is served as a calendar without a session', async () => {
  const url = await createFeedUrl(await TestUser.signUp(server.url));

  const response = await fetchFeed(url);

  expect(response.headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
});

test.each([
  { action: 'replacing the URL', method: 'PUT', path: '/me/feed' },
  { action: 'turning the feed off', method: 'DELETE', path: '/me/feed' },
  { action: 'requesting account deletion', method: 'DELETE', path: '/me' },
])('$action revokes the URL', async ({ method, path }) => {
  const user = await TestUser.signUp(server.url);
  const url = await createFeedUrl(user);

  await user.api.request({ method, url: path, data: {} });

  expect((await fetchFeed(url)).status).toBe(404);
});

test('a deadline is an event at its due time that names its board', async () => {
  const { user, task } = await createDeadline();

  expect(await readFeedLines(user)).toEqual(
    expect.arrayContaining([
      `UID:deadline-${task.taskId}@weeklane`,
      'DTSTART:20270112T170000Z',
      'SUMMARY:Send draft (Client A)',
    ]),
  );
});

test('the feed escapes separators and line breaks', async () => {
  const { user } = await createDeadline({ description: 'a,b;c\\d\r\nEND:VEVENT\rlast\u0007' });

  expect(await readFeedLines(user)).toContain(String.raw`DESCRIPTION:a\,b\;c\\d\nEND:VEVENT\nlast`);
});

test('the feed folds lines at 75 octets', async () => {
  const { user } = await createDeadline({ description: 'Zoë 中文 😀 text'.repeat(100) });

  const lines = await readFeedLines(user);

  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
});

test.each([
  { kind: 'a task without a due date', fields: { dueAt: null } },
  { kind: 'an unassigned task', fields: { assigneeId: null } },
  { kind: 'a completed task', fields: { status: 'done' as const } },
])('the feed omits $kind', async ({ fields }) => {
  const { user } = await createDeadline(fields);

  expect(await readFeedLines(user)).not.toContain('BEGIN:VEVENT');
});

test('the feed omits a deleted task', async () => {
  const { user, task } = await createDeadline();

  await user.applyMutations({ type: 'deleteTask', args: task });

  expect(await readFeedLines(user)).not.toContain('BEGIN:VEVENT');
});

test('the feed omits the tasks of an archived board', async () => {
  const { user, task } = await createDeadline();

  await user.applyMutations({ type: 'updateBoard', args: { boardId: task.boardId, archived: true } });

  expect(await readFeedLines(user)).not.toContain('BEGIN:VEVENT');
});

test('the feed omits the deadlines of other members', async () => {
  const { owner, member, boardId } = await createTeam(server.url);

  await owner.createTask(boardId, { assigneeId: owner.id, dueAt: DUE_AT });

  expect(await readFeedLines(member)).not.toContain('BEGIN:VEVENT');
});

test('the response that holds the feed URL forbids caching', async () => {
  const { owner } = await createTeam(server.url);

  const { headers } = await owner.api.get('/me/feed');

  expect(headers['cache-control']).toBe('no-store');
});
