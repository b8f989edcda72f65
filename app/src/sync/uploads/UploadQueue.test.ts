import { randomUUID } from 'node:crypto';
import { FakeFileService } from '@weeklane/dev/app/files/FakeFileService';
import { createNetworkError, type SimulatedDevice } from '@weeklane/dev/testing/SimulatedDevice';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { openDevice, startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { waitUntil } from '@weeklane/dev/testing/waitUntil';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPrefixedStorage } from '../../services/storage/KeyValueStorage';
import { PreferenceStore } from '../../store/PreferenceStore';
import { UploadQueue } from './UploadQueue';

const server = await startServerForFile();

async function startQueue(user: TestUser, { engine, storage }: SimulatedDevice, files: FakeFileService) {
  const preferences = new PreferenceStore(createPrefixedStorage(storage, 'preference:'));
  await preferences.load();
  const session = { userId: user.id, token: user.auth.token, api: user.api, engine, preferences };
  const queue = new UploadQueue(session, { files, createId: randomUUID });
  onTestFinished(queue.start(() => undefined));
  return queue;
}

async function createFixture() {
  const user = await TestUser.signUp(server.url);
  const task = await user.createTask(await user.createBoard());
  const device = await openDevice(user);
  const files = new FakeFileService();
  return { user, task, device, files, queue: await startQueue(user, device, files) };
}

function createTextFile(files: FakeFileService, sizeBytes = 5, name = 'notes.txt') {
  return files.createFile({ name, mimeType: 'text/plain', content: Buffer.alloc(sizeBytes) });
}

/** Runs `onStored` after the server has stored the next upload and before the queue gets the response. */
function interceptNextResponse(files: FakeFileService, onStored: () => Promise<void>) {
  const uploadFile = files.uploadFile.bind(files);
  vi.spyOn(files, 'uploadFile').mockImplementationOnce(async (request) => {
    const response = await uploadFile(request);
    await onStored();
    return response;
  });
}

function waitUntilEmpty({ store }: UploadQueue) {
  return waitUntil(() => store.getState().uploads.length === 0 && store.getState().transfer === null);
}

function waitForFailedUpload({ store }: UploadQueue) {
  return waitUntil(() => store.getState().uploads.find((upload) => upload.errorCode));
}

async function listServerFileNames(user: TestUser) {
  return (await user.downloadData()).attachments.listAll().map((attachment) => attachment.fileName);
}

test.each(['中文.txt', 'Résumé #1 (50%).pdf', 'a+b&c.txt'])('%s reaches the server under its name', async (name) => {
  const { user, task, files, queue } = await createFixture();

  await queue.addUpload(task, createTextFile(files, 5, name));
  await waitUntilEmpty(queue);

  expect(await listServerFileNames(user)).toEqual([name]);
});

test('a completed upload leaves no file on the device', async () => {
  const { user, task, files, queue } = await createFixture();

  await queue.addUpload(task, createTextFile(files));
  await waitUntilEmpty(queue);

  expect(files.listUserFileUris(user.id)).toEqual([]);
});

test('an upload added offline is sent after a restart', async () => {
  const { user, task, device, files, queue } = await createFixture();
  device.goOffline();
  await queue.addUpload(task, createTextFile(files));
  await device.engine.close();

  await waitUntilEmpty(await startQueue(user, await openDevice(user, { storage: device.storage }), files));

  expect(await listServerFileNames(user)).toEqual(['notes.txt']);
});

test('an upload waits for its task to reach the server', async () => {
  const { user, task, device, files, queue } = await createFixture();
  const newTask = { boardId: task.boardId, taskId: randomUUID() };

  device.engine.mutate({ type: 'createTask', args: { ...newTask, title: 'New task' } });
  await queue.addUpload(newTask, createTextFile(files));

  expect(queue.store.getState().transfer).toBeNull();
  await waitUntilEmpty(queue);
  expect(await listServerFileNames(user)).toEqual(['notes.txt']);
});

test('a stalled upload does not block mutations', async () => {
  const { user, task, device, files, queue } = await createFixture();
  vi.spyOn(files, 'uploadFile').mockReturnValue(new Promise(() => undefined));
  await queue.addUpload(task, createTextFile(files));

  await device.applyMutations({ type: 'updateTask', args: { ...task, title: 'Renamed' } });

  expect((await user.downloadData()).tasks.get(task.taskId)?.title).toBe('Renamed');
});

test('a failed upload is sent when it is retried', async () => {
  const { user, task, files, queue } = await createFixture();
  vi.spyOn(files, 'uploadFile').mockRejectedValueOnce(createNetworkError());
  await queue.addUpload(task, createTextFile(files));

  await queue.retryUpload(await waitForFailedUpload(queue));
  await waitUntilEmpty(queue);

  expect(await listServerFileNames(user)).toEqual(['notes.txt']);
});

test('an upload interrupted by going offline continues on reconnect without a retry', async () => {
  const { user, task, device, files, queue } = await createFixture();
  vi.spyOn(files, 'uploadFile').mockImplementationOnce(() => {
    device.goOffline();
    return Promise.reject(createNetworkError());
  });
  await queue.addUpload(task, createTextFile(files));
  await waitUntil(() => queue.store.getState().transfer === null);

  await device.goOnline();
  await waitUntilEmpty(queue);

  expect(await listServerFileNames(user)).toEqual(['notes.txt']);
});

test('an upload whose response is lost completes with one attachment', async () => {
  const { user, task, files, queue } = await createFixture();
  interceptNextResponse(files, () => Promise.reject(createNetworkError()));

  await queue.addUpload(task, createTextFile(files));
  await waitUntilEmpty(queue);

  expect(await listServerFileNames(user)).toEqual(['notes.txt']);
});

test('an upload cancelled just after the server stored it is deleted', async () => {
  const { user, task, device, files, queue } = await createFixture();
  interceptNextResponse(files, async () => {
    await Promise.all(queue.store.getState().uploads.map((upload) => queue.cancelUpload(upload)));
  });

  await queue.addUpload(task, createTextFile(files));
  await waitUntilEmpty(queue);
  await device.engine.sync();

  expect(await listServerFileNames(user)).toEqual([]);
});

test('an upload cancelled offline causes no failed change', async () => {
  const { task, device, files, queue } = await createFixture();
  device.goOffline();
  await queue.addUpload(task, createTextFile(files));

  await queue.cancelUpload(await waitUntil(() => queue.store.getState().uploads[0]));
  await device.goOnline();

  expect(device.getStatus()).toMatchObject({ pendingEntries: [], failedChanges: [] });
});

test('the size limit is checked offline', async () => {
  const { task, device, files, queue } = await createFixture();
  device.goOffline();

  const result = queue.addUpload(task, createTextFile(files, 10_000_001));

  await expect(result).rejects.toMatchObject({ statusCode: 402, code: 'attachment_size_limit' });
});

test('waiting uploads count against the storage limit', async () => {
  const { task, device, files, queue } = await createFixture();
  device.goOffline();
  for (let index = 0; index < 10; index += 1) {
    await queue.addUpload(task, createTextFile(files, 10_000_000));
  }

  const result = queue.addUpload(task, createTextFile(files, 1));

  await expect(result).rejects.toMatchObject({ statusCode: 402, code: 'storage_limit' });
});
