import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { encodeMultipartFile, MULTIPART_HEADERS } from '@weeklane/dev/app/files/encodeMultipartFile';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { uploadAttachment } from '@weeklane/dev/testing/uploadAttachment';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { waitUntil } from '@weeklane/dev/testing/waitUntil';
import type { TaskReference } from '@weeklane/domain';
import { beforeEach, expect, test } from 'vitest';
import { sweepOrphanedFilesJob } from './attachmentJobs';

const server = await startServerForFile({ environment: { LOG_LEVEL: 'silent' } });
const storageDirectory = server.context.config.STORAGE_DIRECTORY;
const POLL_OPTIONS = { timeout: 15_000 };
const PAST_DATE = new Date('2020-01-01T00:00:00.000Z');

function listFiles() {
  return readdir(storageDirectory);
}

/** Resolves when half of the body is sent and the server has started to write the file. */
async function startPartialUpload(user: TestUser, { taskId }: TaskReference, sizeBytes = 200_000) {
  const body = encodeMultipartFile(Buffer.alloc(sizeBytes), 'text/plain');
  const bodyStream = new PassThrough();
  const abortController = new AbortController();
  const attachmentId = randomUUID();
  const serverRequest = new Promise<IncomingMessage>((resolve) => server.api.server.once('request', resolve));
  const response = user.api.post(`/tasks/${taskId}/attachments`, bodyStream, {
    params: { attachmentId, fileName: 'notes.txt' },
    headers: MULTIPART_HEADERS,
    signal: abortController.signal,
  });
  bodyStream.write(body.subarray(0, sizeBytes / 2));
  await waitUntil(async () => (await listFiles()).length > 0);
  return {
    attachmentId,
    response,
    abortController,
    serverSocket: (await serverRequest).socket,
    sendRemainder: () => bodyStream.end(body.subarray(sizeBytes / 2)),
  };
}

beforeEach(async () => {
  await rm(storageDirectory, { recursive: true });
  await mkdir(storageDirectory);
});

test('a retry returns the same attachment and stores no second file', async () => {
  const { owner, task } = await createTeam(server.url);
  const attachment = await uploadAttachment(owner, task);

  const retryResult = await uploadAttachment(owner, task, { attachmentId: attachment.id });

  expect(retryResult).toEqual(attachment);
  expect(await listFiles()).toEqual([attachment.storageKey]);
});

test('a retry that overlaps the first attempt leaves one file', async () => {
  const { owner, task } = await createTeam(server.url);
  const { attachmentId, response, sendRemainder } = await startPartialUpload(owner, task);

  const attachment = await uploadAttachment(owner, task, { attachmentId });
  sendRemainder();

  expect((await response).data).toEqual(attachment);
  expect(await listFiles()).toEqual([attachment.storageKey]);
});

test('an upload aborted halfway leaves no file and no row', async () => {
  const { owner, task } = await createTeam(server.url);
  const { response, abortController } = await startPartialUpload(owner, task);

  abortController.abort();

  await expect(response).rejects.toMatchObject({ code: 'server_unreachable' });
  await expect.poll(listFiles, POLL_OPTIONS).toEqual([]);
  expect((await owner.downloadData()).attachments.listAll()).toEqual([]);
});

test('the socket of an upload has an idle timeout of five minutes', async () => {
  const { owner, task } = await createTeam(server.url);
  const { response, serverSocket, sendRemainder } = await startPartialUpload(owner, task);

  const timeoutMs = serverSocket.timeout;
  sendRemainder();
  await response;

  expect(timeoutMs).toBe(300_000);
});

test('an upload that reaches the idle timeout is disconnected and leaves no file', async () => {
  const { owner, task } = await createTeam(server.url);
  const { response, serverSocket } = await startPartialUpload(owner, task);

  serverSocket.setTimeout(1);

  await expect(response).rejects.toThrow(/socket hang up|ECONNRESET/);
  await expect.poll(listFiles, POLL_OPTIONS).toEqual([]);
});

test.each([
  ['has no closing boundary', encodeMultipartFile(Buffer.alloc(1000), 'text/plain').subarray(0, 500)],
  ['is empty', Buffer.alloc(0)],
])('a multipart body that %s is rejected and leaves no file', async (_description, body) => {
  const { owner, task } = await createTeam(server.url);
  const config = { params: { attachmentId: randomUUID(), fileName: 'notes.txt' }, headers: MULTIPART_HEADERS };

  const response = owner.api.post(`/tasks/${task.taskId}/attachments`, body, config);

  await expect(response).rejects.toMatchObject({ statusCode: 400 });
  expect(await listFiles()).toEqual([]);
});

test('an oversized upload leaves no file', async () => {
  const { owner, task } = await createTeam(server.url);

  const upload = uploadAttachment(owner, task, { content: Buffer.alloc(15_000_000) });

  await expect(upload).rejects.toMatchObject({ statusCode: 402 });
  expect(await listFiles()).toEqual([]);
});

test('an upgrade during an oversized upload does not store the truncated file', async () => {
  const { owner, task } = await createTeam(server.url);
  const { response, sendRemainder } = await startPartialUpload(owner, task, 15_000_000);

  await owner.grantPro();
  sendRemainder();

  await expect(response).rejects.toMatchObject({ code: 'attachment_size_limit' });
});

test('an upload that completes after its cancellation is rejected', async () => {
  const { owner, boardId, task } = await createTeam(server.url);
  const { attachmentId, response, sendRemainder } = await startPartialUpload(owner, task);

  await owner.applyMutations({ type: 'deleteAttachment', args: { boardId, attachmentId, cancelsUpload: true } });
  sendRemainder();

  await expect(response).rejects.toMatchObject({ statusCode: 409 });
  expect(await listFiles()).toEqual([]);
});

test('a non-member cannot cancel an upload', async () => {
  const { owner, boardId, task } = await createTeam(server.url);
  const nonMember = await TestUser.signUp(server.url);
  const attachmentId = randomUUID();

  await nonMember.pushMutations({ type: 'deleteAttachment', args: { boardId, attachmentId, cancelsUpload: true } });

  expect(await uploadAttachment(owner, task, { attachmentId })).toMatchObject({ status: 'ready' });
});

test('an upload whose task is deleted meanwhile is rejected', async () => {
  const { owner, member, task } = await createTeam(server.url);
  const { response, sendRemainder } = await startPartialUpload(member, task);

  await owner.applyMutations({ type: 'deleteTask', args: task });
  sendRemainder();

  await expect(response).rejects.toMatchObject({ code: 'task_not_found' });
  expect(await listFiles()).toEqual([]);
});

test('a failing storage directory answers 500 and creates no row', async () => {
  const { owner, task } = await createTeam(server.url);
  await rm(storageDirectory, { recursive: true });
  await writeFile(storageDirectory, 'not a directory');

  const upload = uploadAttachment(owner, task, { content: Buffer.alloc(5_000_000) });

  await expect(upload).rejects.toMatchObject({ statusCode: 500, code: 'internal_error' });
  expect((await owner.downloadData()).attachments.listAll()).toEqual([]);
});

test('deleting an attachment removes its file', async () => {
  const { owner, boardId, task } = await createTeam(server.url);
  const { id } = await uploadAttachment(owner, task);

  await owner.applyMutations({ type: 'deleteAttachment', args: { boardId, attachmentId: id } });

  await expect.poll(listFiles, POLL_OPTIONS).toEqual([]);
});

test('deleting a board removes the files of its tasks', async () => {
  const { owner, boardId, task } = await createTeam(server.url);
  await uploadAttachment(owner, task);

  await owner.applyMutations({ type: 'deleteBoard', args: { boardId } });

  await expect.poll(listFiles, POLL_OPTIONS).toEqual([]);
});

test('the download of an attachment without a stored file answers 404', async () => {
  const { owner, task } = await createTeam(server.url);
  const { id, storageKey } = await uploadAttachment(owner, task);

  await rm(join(storageDirectory, storageKey));

  await expect(owner.api.get(`/attachments/${id}`)).rejects.toMatchObject({ statusCode: 404 });
});

test('a restored task keeps its files', async () => {
  const { owner, task } = await createTeam(server.url);
  const { id } = await uploadAttachment(owner, task);

  await owner.applyMutations({ type: 'deleteTask', args: task }, { type: 'restoreTask', args: task });

  expect((await owner.api.get(`/attachments/${id}`)).data).toBe('hello');
});

test.each([
  ['removes an old file without a row', 'attachment-orphan', PAST_DATE, []],
  ['keeps a recent file without a row', 'attachment-partial', new Date(), ['attachment-partial']],
  ['keeps a file that is not an attachment', 'avatar', PAST_DATE, ['avatar']],
])('the sweep %s', async (_description, storageKey, modifiedAt, expectedFiles) => {
  await writeFile(join(storageDirectory, storageKey), 'hello');
  await utimes(join(storageDirectory, storageKey), modifiedAt, modifiedAt);

  await sweepOrphanedFilesJob.run(server.context, {});

  expect(await listFiles()).toEqual(expectedFiles);
});

test('the sweep keeps an old file that has a row', async () => {
  const { owner, task } = await createTeam(server.url);
  const { storageKey } = await uploadAttachment(owner, task);
  await utimes(join(storageDirectory, storageKey), PAST_DATE, PAST_DATE);

  await sweepOrphanedFilesJob.run(server.context, {});

  expect(await listFiles()).toEqual([storageKey]);
});
