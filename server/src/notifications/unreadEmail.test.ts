import { addComment } from '@weeklane/dev/testing/addComment';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { runScheduledJobs, waitForDueJobs } from '@weeklane/dev/testing/jobQueue';
import { listMail, waitForEmailCode } from '@weeklane/dev/testing/mailbox';
import type { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';

const server = await startServerForFile();
const { database } = server.context;

async function verifyEmail({ api, email }: TestUser): Promise<void> {
  await api.put('/me/email', { email, code: await waitForEmailCode(server.url, email) });
}

async function assignTaskToMember({ isEmailVerified = true } = {}) {
  const team = await createTeam(server.url);
  if (isEmailVerified) {
    await verifyEmail(team.member);
  }
  await team.owner.applyMutations({ type: 'updateTask', args: { ...team.task, assigneeId: team.member.id } });
  await waitForDueJobs(database);
  return team;
}

async function mentionMember() {
  const team = await createTeam(server.url);
  await verifyEmail(team.member);
  const comment = await addComment(team.owner, team.task, `<@${team.member.id}> is this ready?`);
  await waitForDueJobs(database);
  return { ...team, comment };
}

/** Omits the first message, which holds the sign-up code. */
async function listSubjectsAfter(minuteCount: number, user: TestUser): Promise<string[]> {
  await runScheduledJobs(database, minuteCount);
  const messages = await listMail(server.url, user.email);
  return messages.slice(1).map((message) => message.subject);
}

test('an assignment that is unread after 10 minutes is e-mailed', async () => {
  const { member } = await assignTaskToMember();

  expect(await listSubjectsAfter(10, member)).toEqual(['Mira K. assigned you “Send draft”']);
});

test('an assignment is not e-mailed after 8 minutes', async () => {
  const { member } = await assignTaskToMember();

  expect(await listSubjectsAfter(8, member)).toEqual([]);
});

test('several unread assignments share one e-mail', async () => {
  const { owner, member, boardId } = await assignTaskToMember();

  await owner.createTask(boardId, { title: 'Price list', assigneeId: member.id });
  await owner.createTask(boardId, { title: 'Site map', assigneeId: member.id });

  expect(await listSubjectsAfter(10, member)).toEqual(['You have 3 new tasks in Weeklane']);
});

test('an assignment that was read is not e-mailed', async () => {
  const { member } = await assignTaskToMember();
  const notificationIds = (await member.downloadData()).notifications.listAll().map(({ id }) => id);

  await member.applyMutations({ type: 'markNotificationsRead', args: { notificationIds } });

  expect(await listSubjectsAfter(10, member)).toEqual([]);
});

test('an unverified address gets no e-mail', async () => {
  const { member } = await assignTaskToMember({ isEmailVerified: false });

  expect(await listSubjectsAfter(10, member)).toEqual([]);
});

test('a user whose unreadEmail preference is off gets no e-mail', async () => {
  const { member } = await assignTaskToMember();

  await member.applyMutations({ type: 'updateNotificationPrefs', args: { unreadEmail: false } });

  expect(await listSubjectsAfter(10, member)).toEqual([]);
});

test('a removed member gets no e-mail', async () => {
  const { owner, member, boardId } = await assignTaskToMember();

  await owner.applyMutations({ type: 'removeMember', args: { boardId, userId: member.id } });

  expect(await listSubjectsAfter(10, member)).toEqual([]);
});

test('a mention that is unread after 10 minutes is e-mailed', async () => {
  const { member } = await mentionMember();

  expect(await listSubjectsAfter(10, member)).toEqual(['Mira K. mentioned you in “Send draft”']);
});

test('the e-mail quotes the comment with names in place of ids', async () => {
  const { member } = await mentionMember();

  await runScheduledJobs(database, 10);

  expect((await listMail(server.url, member.email)).at(-1)?.text).toContain('“@Jon O. is this ready?”');
});

test('an unread mention and an unread assignment share one e-mail', async () => {
  const { owner, member, boardId } = await mentionMember();

  await owner.createTask(boardId, { assigneeId: member.id });

  expect(await listSubjectsAfter(10, member)).toEqual(['You have 2 new notifications in Weeklane']);
});

test('a mention in a deleted comment is not e-mailed', async () => {
  const { owner, member, comment } = await mentionMember();

  await owner.applyMutations({ type: 'deleteComment', args: comment });

  expect(await listSubjectsAfter(10, member)).toEqual([]);
});

test('a mention is not e-mailed to a removed member', async () => {
  const { owner, member, boardId } = await mentionMember();

  await owner.applyMutations({ type: 'removeMember', args: { boardId, userId: member.id } });

  expect(await listSubjectsAfter(10, member)).toEqual([]);
});

test('a comment without a mention is not e-mailed', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  await verifyEmail(member);

  await addComment(owner, await member.createTask(boardId), 'Looks good');

  expect(await listSubjectsAfter(10, member)).toEqual([]);
});
