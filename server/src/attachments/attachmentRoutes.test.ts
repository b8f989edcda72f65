import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { uploadAttachment } from '@weeklane/dev/testing/uploadAttachment';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import type { TaskReference } from '@weeklane/domain';
import contentDisposition from 'content-disposition';
import { expect, test } from 'vitest';

const server = await startServerForFile();
const { database } = server.context;

/** Records `sizeBytes` as used without writing that many bytes. */
async function fillStorage(user: TestUser, task: TaskReference, sizeBytes: number) {
  const { id } = await uploadAttachment(user, task);
  await database.updateTable('attachments').set({ sizeBytes }).where('id', '=', id).execute();
}

test('an upload syncs to other members with its real size', async () => {
  const { owner, member, task } = await createTeam(server.url);

  await uploadAttachment(owner, task, { content: Buffer.alloc(1234) });

  const { attachments } = await member.downloadData();
  expect(attachments.listAll()).toMatchObject([{ fileName: 'notes.txt', sizeBytes: 1234, status: 'ready' }]);
});

test.each(['中文.txt', 'Résumé #1 (50%).pdf'])('%s downloads with the same name and bytes', async (fileName) => {
  const { owner, member, task } = await createTeam(server.url);
  const { id } = await uploadAttachment(owner, task, { fileName, content: Buffer.from([0, 255, 13, 10, 128]) });

  const response = await member.api.get<Buffer>(`/attachments/${id}`, { responseType: 'arraybuffer' });

  expect(contentDisposition.parse(String(response.headers['content-disposition'])).parameters.filename).toBe(fileName);
  expect([...response.data]).toEqual([0, 255, 13, 10, 128]);
});

test('an HTML file is served as an attachment with nosniff', async () => {
  const { owner, task } = await createTeam(server.url);
  const { id } = await uploadAttachment(owner, task, { fileName: 'page.html', mimeType: 'text/html' });

  const { headers } = await owner.api.get(`/attachments/${id}`);

  expect(headers['content-disposition']).toBe('attachment; filename="page.html"');
  expect(headers['x-content-type-options']).toBe('nosniff');
});

test('a removed member cannot download their own upload', async () => {
  const { owner, member, boardId, task } = await createTeam(server.url);
  const { id } = await uploadAttachment(member, task);

  await owner.applyMutations({ type: 'removeMember', args: { boardId, userId: member.id } });

  await expect(member.api.get(`/attachments/${id}`)).rejects.toMatchObject({ statusCode: 404 });
});

test('a non-member cannot upload', async () => {
  const { task } = await createTeam(server.url);
  const nonMember = await TestUser.signUp(server.url);

  await expect(uploadAttachment(nonMember, task)).rejects.toMatchObject({ statusCode: 404, code: 'task_not_found' });
});

test('an archived board rejects uploads', async () => {
  const { owner, boardId, task } = await createTeam(server.url);
  await owner.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });

  await expect(uploadAttachment(owner, task)).rejects.toMatchObject({ statusCode: 403, code: 'board_archived' });
});

test("an upload with the id of another user's attachment is rejected", async () => {
  const { owner, member, task } = await createTeam(server.url);
  const { id } = await uploadAttachment(owner, task);

  await expect(uploadAttachment(member, task, { attachmentId: id })).rejects.toMatchObject({ statusCode: 409 });
});

test('a Free user can upload exactly 10 MB', async () => {
  const { owner, task } = await createTeam(server.url);

  const attachment = await uploadAttachment(owner, task, { content: Buffer.alloc(10_000_000) });

  expect(attachment.sizeBytes).toBe(10_000_000);
});

test("a Free member cannot upload more than 10 MB to a Pro owner's board", async () => {
  const { owner, member, task } = await createTeam(server.url);
  await owner.grantPro();

  const upload = uploadAttachment(member, task, { content: Buffer.alloc(10_000_001) });

  await expect(upload).rejects.toMatchObject({ statusCode: 402, code: 'attachment_size_limit' });
});

test("a Pro member can upload 15 MB to a Free owner's board", async () => {
  const { member, task } = await createTeam(server.url);
  await member.grantPro();

  const attachment = await uploadAttachment(member, task, { content: Buffer.alloc(15_000_000) });

  expect(attachment.sizeBytes).toBe(15_000_000);
});

test('the Free size limit applies after Pro lapses', async () => {
  const { owner, task } = await createTeam(server.url);
  await owner.grantPro('2020-01-01T00:00:00.000Z');

  const upload = uploadAttachment(owner, task, { content: Buffer.alloc(15_000_000) });

  await expect(upload).rejects.toMatchObject({ statusCode: 402, code: 'attachment_size_limit' });
});

test("a Free owner's storage limit applies to a Pro member", async () => {
  const { owner, member, task } = await createTeam(server.url);
  await member.grantPro();
  await fillStorage(owner, task, 100_000_000);

  await expect(uploadAttachment(member, task)).rejects.toMatchObject({ statusCode: 402, code: 'storage_limit' });
});

test("concurrent uploads to an owner's boards do not exceed the storage limit", async () => {
  const { owner, member, task } = await createTeam(server.url);
  const otherBoardTask = await owner.createTask(await owner.createBoard());
  await fillStorage(owner, task, 99_999_000);
  const options = { content: Buffer.alloc(1000) };

  const results = await Promise.allSettled([
    ...Array.from({ length: 4 }, () => uploadAttachment(member, task, options)),
    ...Array.from({ length: 4 }, () => uploadAttachment(owner, otherBoardTask, options)),
  ]);

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test("GET /me/storage counts a member's upload for the board's owner", async () => {
  const { owner, member, task } = await createTeam(server.url);

  await uploadAttachment(member, task, { content: Buffer.alloc(700) });

  expect((await owner.api.get('/me/storage')).data).toEqual({ usedBytes: 700 });
  expect((await member.api.get('/me/storage')).data).toEqual({ usedBytes: 0 });
});
