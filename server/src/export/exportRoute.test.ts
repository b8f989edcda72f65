import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createApiClient } from '@weeklane/app/src/services/api/apiClient';
import { addComment } from '@weeklane/dev/testing/addComment';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { uploadAttachment } from '@weeklane/dev/testing/uploadAttachment';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { getStoragePath } from '../storage/getStoragePath';

const server = await startServerForFile();

/** Returns the text of each entry by its path. */
async function downloadExport(user: TestUser): Promise<Map<string, string>> {
  const response = await user.api.get<Buffer>('/me/export', { responseType: 'arraybuffer' });
  return new Map(Object.entries(unzipSync(response.data)).map(([path, bytes]) => [path, strFromU8(bytes)]));
}

function parseEntry(entries: Map<string, string>, path: string): unknown {
  return JSON.parse(entries.get(path) ?? 'null');
}

function listFilePaths(entries: Map<string, string>): string[] {
  return [...entries.keys()].filter((path) => path.startsWith('files/'));
}

test('the export holds the account and its events', async () => {
  const user = await TestUser.signUp(server.url);
  await user.createEvent({ title: 'Dentist' });

  const entries = await downloadExport(user);

  expect(parseEntry(entries, 'account.json')).toMatchObject({
    users: [{ email: user.email, displayName: 'Mira K.' }],
    notificationPrefs: [{ assigned: true }],
    events: [{ title: 'Dentist' }],
  });
});

test('the export holds a board of which the user is a member', async () => {
  const { member, boardId } = await createTeam(server.url);

  const entries = await downloadExport(member);

  expect(parseEntry(entries, `boards/Client A (${boardId}).json`)).toMatchObject({
    boards: [{ name: 'Client A' }],
    tasks: [{ title: 'Send draft' }],
    activities: [{ kind: 'created' }],
  });
});

test('the export holds the comments of a board', async () => {
  const { member, boardId, task } = await createTeam(server.url);
  await addComment(member, task, 'Looks good');

  const entries = await downloadExport(member);

  expect(parseEntry(entries, `boards/Client A (${boardId}).json`)).toMatchObject({
    comments: [{ authorId: member.id, text: 'Looks good' }],
  });
});

test('the export omits a board that the user has left', async () => {
  const { member, boardId } = await createTeam(server.url);
  await member.applyMutations({ type: 'leaveBoard', args: { boardId } });

  const entries = await downloadExport(member);

  expect([...entries.keys()]).toEqual(['account.json']);
});

test('the export keeps both of two uploads with the same name', async () => {
  const { owner, task } = await createTeam(server.url);
  const first = await uploadAttachment(owner, task, { fileName: '中文.txt', content: Buffer.from('first') });
  const second = await uploadAttachment(owner, task, { fileName: '中文.txt', content: Buffer.from('second') });

  const entries = await downloadExport(owner);

  expect([first, second].map(({ id }) => entries.get(`files/${id}/中文.txt`))).toEqual(['first', 'second']);
});

test('the export holds every byte of a file that exceeds the stream buffers', async () => {
  const { owner, task } = await createTeam(server.url);
  const { id } = await uploadAttachment(owner, task, { fileName: 'log.txt', content: Buffer.alloc(3_000_000, 'a') });

  const entries = await downloadExport(owner);

  expect(entries.get(`files/${id}/log.txt`)?.length).toBe(3_000_000);
});

test('the export omits the uploads of other members', async () => {
  const { owner, member, task } = await createTeam(server.url);
  await uploadAttachment(member, task);

  expect(listFilePaths(await downloadExport(owner))).toEqual([]);
});

test('the export skips an attachment whose stored file is gone', async () => {
  const { owner, task } = await createTeam(server.url);
  const { storageKey } = await uploadAttachment(owner, task);
  await rm(getStoragePath(server.context.config, storageKey));

  expect(listFilePaths(await downloadExport(owner))).toEqual([]);
});

test('the export holds the avatar', async () => {
  const user = await TestUser.signUp(server.url);
  const avatar = { id: randomUUID(), userId: user.id, content: Buffer.from('JPEG bytes') };
  await server.context.database.insertInto('avatars').values(avatar).execute();

  expect((await downloadExport(user)).get('avatar.jpg')).toBe('JPEG bytes');
});

test('a board name cannot move its entry out of the boards directory', async () => {
  const user = await TestUser.signUp(server.url);
  const boardId = await user.createBoard({ name: '../Q1/Q2' });

  const entries = await downloadExport(user);

  expect([...entries.keys()]).toEqual(['account.json', `boards/__Q1_Q2 (${boardId}).json`]);
});

test('the export holds no address of another member', async () => {
  const { owner, member } = await createTeam(server.url);

  const entries = await downloadExport(owner);

  expect([...entries.values()].join()).not.toContain(member.email);
});

test('the export holds no hash, token or storage key', async () => {
  const { owner, task } = await createTeam(server.url);
  await uploadAttachment(owner, task);

  const entries = await downloadExport(owner);

  expect([...entries.values()].join()).not.toMatch(/argon2|hash|token|storageKey/i);
});

test('the export requires a session', async () => {
  await expect(createApiClient(server.url).get('/me/export')).rejects.toMatchObject({ statusCode: 401 });
});

test('the eleventh export within an hour is rejected', async () => {
  const user = await TestUser.signUp(server.url);
  await Promise.all(Array.from({ length: 10 }, () => downloadExport(user)));

  await expect(user.api.get('/me/export')).rejects.toMatchObject({ statusCode: 429 });
});
