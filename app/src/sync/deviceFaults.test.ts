import { createTeam } from '@weeklane/dev/testing/createTeam';
import { openDevice, startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { assert, expect, test } from 'vitest';

const server = await startServerForFile();

async function createDeviceWithQueuedMutation() {
  const { owner, task } = await createTeam(server.url);
  const device = await openDevice(owner);
  device.goOffline();
  device.engine.mutate({ type: 'updateTask', args: { ...task, description: 'Queued' } });
  await device.engine.database.flushQueue();
  return { owner, task, device, storage: device.storage };
}

function replaceStoredValue(values: Map<string, string>, searchText: string, replaceValue: (json: string) => string) {
  const entry = [...values].find(([, json]) => json.includes(searchText));
  assert(entry);
  values.set(entry[0], replaceValue(entry[1]));
}

test.each([
  { fault: 'a truncated chunk', searchText: '"position"', corruptValue: (json: string) => json.slice(0, -9) },
  { fault: 'a chunk of other text', searchText: '"position"', corruptValue: (json: string) => 'x'.repeat(json.length) },
  { fault: 'an unreadable manifest', searchText: '"checkpoint"', corruptValue: () => '{' },
  {
    fault: 'an unknown format version',
    searchText: '"checkpoint"',
    corruptValue: (json: string) => json.replace('"formatVersion":1', '"formatVersion":99'),
  },
])('a cache with $fault is rebuilt from the server and the queue is kept', async ({ searchText, corruptValue }) => {
  const { owner, device, storage } = await createDeviceWithQueuedMutation();
  await device.engine.close();
  replaceStoredValue(storage.values, searchText, corruptValue);

  const restartedDevice = await openDevice(owner, { storage });

  expect(restartedDevice.data.tasks.listAll()).toMatchObject([{ title: 'Send draft', description: 'Queued' }]);
});

test('a queue entry with an unknown format version is reported and left in storage', async () => {
  const { owner, device, storage } = await createDeviceWithQueuedMutation();
  await device.engine.close();
  replaceStoredValue(storage.values, '"Queued"', (json) => json.replace('"formatVersion":1', '"formatVersion":99'));

  const restartedDevice = await openDevice(owner, { storage });

  expect(restartedDevice.getStatus().unreadableEntryCount).toBe(1);
  expect([...storage.values.values()].join()).toContain('"Queued"');
});

test('a failed storage write is reported', async () => {
  const { task, device, storage } = await createDeviceWithQueuedMutation();
  storage.writeError = new Error('database or disk is full');

  device.engine.mutate({ type: 'updateTask', args: { ...task, title: 'Unwritten' } });

  await expect.poll(() => device.getStatus().hasStorageError).toBe(true);
});

test('a mutation whose write failed is stored once storage works again', async () => {
  const { owner, task, device, storage } = await createDeviceWithQueuedMutation();
  storage.writeError = new Error('database or disk is full');
  device.engine.mutate({ type: 'updateTask', args: { ...task, title: 'Unwritten' } });
  await device.engine.database.flushQueue();

  storage.writeError = null;
  await device.engine.close();

  const restartedDevice = await openDevice(owner, { storage, isOnline: false });
  expect(restartedDevice.data.tasks.get(task.taskId)?.title).toBe('Unwritten');
});

test('a full sync after a database restore keeps the queue', async () => {
  const { task, device } = await createDeviceWithQueuedMutation();
  await server.context.database.updateTable('syncEpoch').set({ epoch: 'restored' }).execute();

  await device.goOnline();

  expect(device.data.tasks.get(task.taskId)?.description).toBe('Queued');
});
