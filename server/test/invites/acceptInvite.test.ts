import { acceptInvite, createInvite, listOpenInvites, revokeInvite } from '@weeklane/app/src/services/api/inviteApi';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { addNewMembers, createTestInvite } from '@weeklane/dev/testing/invites';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { listCurrentMembers } from '@weeklane/domain';
import { expect, test } from 'vitest';

const server = await startServerForFile();

async function createInvitedTeam() {
  const [team, invitee] = await Promise.all([createTeam(server.url), TestUser.signUp(server.url, 'Ada L.')]);
  return { ...team, invitee, invite: await createTestInvite(team) };
}

/** Returns the sorted outcomes of one new user's redemption of each code. */
async function acceptConcurrently(codes: string[]): Promise<string[]> {
  const attempts = await Promise.all(codes.map(async (code) => ({ code, user: await TestUser.signUp(server.url) })));
  const results = await Promise.allSettled(attempts.map(({ user, code }) => acceptInvite(user.api, code)));
  return results.map((result) => result.status).sort();
}

test('an invitee downloads the existing tasks of the board', async () => {
  const { invitee, invite, task } = await createInvitedTeam();

  await acceptInvite(invitee.api, invite.code);

  expect((await invitee.downloadData()).tasks.get(task.taskId)?.title).toBe('Send draft');
});

test.each([
  ['ABCD2345', 'abcd-2345'],
  ['ABCD2346', ' ABCD 2346 '],
  ['ABCD2340', 'ABCD234O'],
  ['ABCD2347', 'https://weeklane.example/join/ABCD2347'],
])('code %s is accepted as %j', async (code, typedCode) => {
  const { owner, boardId, invitee } = await createInvitedTeam();
  await createInvite(owner.api, boardId, { code });

  expect(await acceptInvite(invitee.api, typedCode)).toBe(boardId);
});

test('one of two concurrent redemptions of a code succeeds', async () => {
  const { invite } = await createInvitedTeam();

  expect(await acceptConcurrently([invite.code, invite.code])).toEqual(['fulfilled', 'rejected']);
});

test('a used code is rejected with 410', async () => {
  const { invitee, invite } = await createInvitedTeam();
  await acceptInvite((await TestUser.signUp(server.url)).api, invite.code);

  await expect(acceptInvite(invitee.api, invite.code)).rejects.toMatchObject({ statusCode: 410 });
});

test('an expired code is rejected with 410', async () => {
  const { invitee, invite } = await createInvitedTeam();
  await server.context.database
    .updateTable('invites')
    .set({ expiresAt: invite.createdAt })
    .where('id', '=', invite.id)
    .execute();

  await expect(acceptInvite(invitee.api, invite.code)).rejects.toMatchObject({ statusCode: 410 });
});

test('a revoked code is rejected with 410', async () => {
  const { owner, invitee, invite } = await createInvitedTeam();
  await revokeInvite(owner.api, invite);

  await expect(acceptInvite(invitee.api, invite.code)).rejects.toMatchObject({ statusCode: 410 });
});

test('a retry by the same invitee returns the board again', async () => {
  const { invitee, invite, boardId } = await createInvitedTeam();
  await acceptInvite(invitee.api, invite.code);

  expect(await acceptInvite(invitee.api, invite.code)).toBe(boardId);
});

test('a member who enters a code of their own board leaves it unused', async () => {
  const { owner, member, invite, boardId } = await createInvitedTeam();

  await acceptInvite(member.api, invite.code);

  expect(await listOpenInvites(owner.api, boardId)).toMatchObject([{ invite }]);
});

test('a removed member cannot use a code from before the removal', async () => {
  const { owner, member, invite, boardId } = await createInvitedTeam();
  await owner.applyMutations({ type: 'removeMember', args: { boardId, userId: member.id } });

  await expect(acceptInvite(member.api, invite.code)).rejects.toMatchObject({ statusCode: 410 });
});

test('a former member joins again with a new code', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  await member.applyMutations({ type: 'leaveBoard', args: { boardId } });

  await owner.addMember(boardId, member);

  expect(listCurrentMembers(await member.downloadData(), boardId)).toHaveLength(2);
});

test('an archived board takes no new member', async () => {
  const { owner, invitee, invite, boardId } = await createInvitedTeam();
  await owner.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });

  await expect(acceptInvite(invitee.api, invite.code)).rejects.toMatchObject({ code: 'board_archived' });
});

test('a full board answers 402 and leaves the code unused', async () => {
  const team = await createInvitedTeam();
  await addNewMembers(team, ['Teo S.', 'Lea B.', 'Max R.']);

  await expect(acceptInvite(team.invitee.api, team.invite.code)).rejects.toMatchObject({ statusCode: 402 });

  expect(await listOpenInvites(team.owner.api, team.boardId)).toHaveLength(1);
});

test('concurrent redemptions do not exceed the member limit', async () => {
  const team = await createTeam(server.url);
  await addNewMembers(team, ['Teo S.', 'Lea B.']);
  const invites = await Promise.all([createTestInvite(team), createTestInvite(team), createTestInvite(team)]);

  const outcomes = await acceptConcurrently(invites.map((invite) => invite.code));

  expect(outcomes).toEqual(['fulfilled', 'rejected', 'rejected']);
});

test('after 10 wrong guesses even the right code is rejected with 429', async () => {
  const { invitee, invite } = await createInvitedTeam();
  await Promise.allSettled(Array.from({ length: 10 }, (_, index) => acceptInvite(invitee.api, `ZZZZZZZ${index}`)));

  await expect(acceptInvite(invitee.api, invite.code)).rejects.toMatchObject({ statusCode: 429 });
});
