import { createInvite, listOpenInvites } from '@weeklane/app/src/services/api/inviteApi';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { addNewMembers, createTestInvite } from '@weeklane/dev/testing/invites';
import { listMail } from '@weeklane/dev/testing/mailbox';
import { createTestEmail } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { waitUntil } from '@weeklane/dev/testing/waitUntil';
import { expect, test } from 'vitest';
import { deleteExpiredInvitesJob } from '../../src/invites/inviteJobs';

const server = await startServerForFile();
const { database } = server.context;

async function createFullTeam() {
  const team = await createTeam(server.url);
  await addNewMembers(team, ['Ada L.', 'Teo S.', 'Lea B.']);
  return team;
}

test('an invite lasts 7 days', async () => {
  const invite = await createTestInvite(await createTeam(server.url));

  expect(Date.parse(invite.expiresAt) - Date.parse(invite.createdAt)).toBe(7 * 24 * 60 * 60 * 1000);
});

test('the list holds the unused invites and their links, newest first', async () => {
  const { owner, boardId } = await createTeam(server.url);
  await createInvite(owner.api, boardId, { code: 'AAAA1111' });
  await createInvite(owner.api, boardId, { code: 'BBBB2222' });

  const links = await listOpenInvites(owner.api, boardId);

  expect(links.map((link) => link.url)).toEqual([
    'https://weeklane.example/join/BBBB2222',
    'https://weeklane.example/join/AAAA1111',
  ]);
});

test('an existing code is rejected with 409', async () => {
  const team = await createTeam(server.url);
  const { code } = await createTestInvite(team);

  await expect(createInvite(team.owner.api, team.boardId, { code })).rejects.toMatchObject({ statusCode: 409 });
});

test('an invite e-mail names the owner and the board, and holds the link', async () => {
  const email = createTestEmail();

  const { code } = await createTestInvite(await createTeam(server.url), email);

  const message = await waitUntil(async () => (await listMail(server.url, email))[0]);
  expect(message.subject).toBe('Mira K. invited you to “Client A” on Weeklane');
  expect(message.text).toContain(`https://weeklane.example/join/${code}`);
});

test('a Free owner with 5 members gets 402', async () => {
  const team = await createFullTeam();

  await expect(createTestInvite(team)).rejects.toMatchObject({ statusCode: 402, code: 'member_limit' });
});

test('a Pro owner can add a sixth member', async () => {
  const team = await createFullTeam();
  await team.owner.grantPro();

  await addNewMembers(team, ['Max R.']);

  expect((await team.owner.downloadData()).members.listAll()).toHaveLength(6);
});

test('the 51st invite e-mail of a user in one day is rejected with 429', async () => {
  const team = await createTeam(server.url);
  for (let index = 0; index < 50; index += 1) {
    await createTestInvite(team, createTestEmail());
  }

  await expect(createTestInvite(team, createTestEmail())).rejects.toMatchObject({ statusCode: 429 });
});

test('the 11th invite e-mail to an address in one day is rejected with 429', async () => {
  const team = await createTeam(server.url);
  const email = createTestEmail();
  await Promise.all(Array.from({ length: 10 }, () => createTestInvite(team, email)));

  await expect(createTestInvite(team, email)).rejects.toMatchObject({ statusCode: 429 });
});

test('a rate-limited request does not reveal that its code exists', async () => {
  const team = await createTeam(server.url);
  const { code } = await createTestInvite(team);
  const email = createTestEmail();
  await Promise.all(Array.from({ length: 10 }, () => createTestInvite(team, email)));

  await expect(createInvite(team.owner.api, team.boardId, { code, email })).rejects.toMatchObject({ statusCode: 429 });
});

test('the cleanup job deletes only expired invites', async () => {
  const team = await createTeam(server.url);
  const [expiredInvite, openInvite] = await Promise.all([createTestInvite(team), createTestInvite(team)]);
  await database
    .updateTable('invites')
    .set({ expiresAt: '2020-01-01T00:00:00Z' })
    .where('id', '=', expiredInvite.id)
    .execute();

  await deleteExpiredInvitesJob.run(server.context, null);

  const rows = await database
    .selectFrom('invites')
    .select('id')
    .where('id', 'in', [expiredInvite.id, openInvite.id])
    .execute();
  expect(rows).toEqual([{ id: openInvite.id }]);
});
