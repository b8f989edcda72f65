import { randomUUID } from 'node:crypto';
import { createFakeTokenStorage } from '@weeklane/dev/app/fakes/createFakeTokenStorage';
import { MemoryStorage } from '@weeklane/dev/app/fakes/MemoryStorage';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { assert, expect, onTestFinished, test } from 'vitest';
import { SessionManager } from './SessionManager';

const server = await startServerForFile();

async function startManager(storage = new MemoryStorage()) {
  const manager = new SessionManager({
    apiUrl: server.url,
    storage,
    tokenStorage: createFakeTokenStorage(storage),
    createId: randomUUID,
  });
  await manager.acquire();
  onTestFinished(() => manager.getSession()?.engine.close());
  return { manager, storage };
}

async function signInAndSync(manager: SessionManager, user: TestUser) {
  await manager.signIn(user.auth);
  const engine = manager.getSession()?.engine;
  assert(engine);
  await engine.sync();
  return engine;
}

async function expireSessionWithQueuedRename() {
  const team = await createTeam(server.url);
  const { manager } = await startManager();
  const engine = await signInAndSync(manager, team.owner);
  await team.owner.api.post('/auth/logout', {});
  engine.mutate({ type: 'updateTask', args: { ...team.task, title: 'Queued' } });
  await expect.poll(() => manager.store.getState().status, { timeout: 15_000 }).toBe('signedOut');
  return { ...team, manager };
}

test('a stored session opens with its data before any request', async () => {
  const { owner } = await createTeam(server.url);
  const { manager, storage } = await startManager();
  await signInAndSync(manager, owner);
  await manager.release();

  const { manager: restartedManager } = await startManager(storage);

  expect(restartedManager.getSession()?.engine.database.data.tasks.listAll()).toMatchObject([{ title: 'Send draft' }]);
});

test('mutations queued when the session expired are sent after the same user signs in', async () => {
  const { manager, owner, member } = await expireSessionWithQueuedRename();

  await signInAndSync(manager, await TestUser.signIn(server.url, owner.email));

  expect((await member.downloadData()).tasks.listAll()).toMatchObject([{ title: 'Queued' }]);
});

test("another user who signs in after an expiry sees none of the first user's data", async () => {
  const { manager } = await expireSessionWithQueuedRename();

  const { database } = await signInAndSync(manager, await TestUser.signUp(server.url));

  expect(database.data.tasks.listAll()).toEqual([]);
  expect(database.statusStore.getState()).toMatchObject({ pendingEntries: [], failedChanges: [] });
});

test('signing out leaves nothing in storage', async () => {
  const { owner } = await createTeam(server.url);
  const { manager, storage } = await startManager();
  await signInAndSync(manager, owner);

  await manager.signOut();

  expect([...storage.values.keys()]).toEqual([]);
});
