import { createDevServer } from '@weeklane/dev/server/createDevServer';
import { createScratchDatabase, dropDatabase } from '@weeklane/dev/server/databases';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { runScheduledJobs, waitForDueJobs } from '@weeklane/dev/testing/jobQueue';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { connectSocket, startServerForFile, waitForSocketEvent } from '@weeklane/dev/testing/vitestFixtures';
import { HOUR_MS, MINUTES_PER_DAY, type MutationInput, type PushPayload, type TaskReference } from '@weeklane/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

const WEEK_MINUTES = 7 * MINUTES_PER_DAY;

const server = await startServerForFile();
const { database } = server.context;

function getInstantInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

async function listPushKinds(user: TestUser): Promise<string[]> {
  const response = await user.api.get<PushPayload[]>('/dev/push', { params: { userId: user.id } });
  return response.data.map((payload) => payload.kind);
}

/** The member has assigned the task to themselves, which notifies nobody. */
async function createTeamWithAssignedTask(dueAt: string | null = null, apiUrl = server.url) {
  const team = await createTeam(apiUrl);
  await team.member.applyMutations({ type: 'updateTask', args: { ...team.task, assigneeId: team.member.id, dueAt } });
  return team;
}

test('an assignment is pushed to the assignee’s socket with only the kind and ids of its inbox row', async () => {
  const { owner, member, task } = await createTeam(server.url);
  const pushEvent = waitForSocketEvent(await connectSocket(member), 'push');

  await owner.applyMutations({ type: 'updateTask', args: { ...task, assigneeId: member.id } });

  const payload = await pushEvent;
  const [inboxRow] = (await member.downloadData()).notifications.listAll();
  expect(payload).toEqual({ id: inboxRow?.id, kind: 'assigned', ...task });
});

test('a notification whose preference is off is not stored', async () => {
  const { owner, member, task } = await createTeamWithAssignedTask();
  await member.applyMutations({ type: 'updateNotificationPrefs', args: { statusChange: false } });

  await owner.applyMutations({ type: 'moveTask', args: { ...task, status: 'review' } });

  await waitForDueJobs(database);
  expect((await member.downloadData()).notifications.listAll()).toEqual([]);
});

test('a dueAt within 24 hours that another member sets is pushed immediately', async () => {
  const { owner, member, task } = await createTeamWithAssignedTask();

  await owner.applyMutations({ type: 'updateTask', args: { ...task, dueAt: getInstantInHours(2) } });

  await waitForDueJobs(database);
  expect(await listPushKinds(member)).toEqual(['dueSoon']);
});

test('due soon is pushed once for the same assignee and dueAt', async () => {
  const dueAt = getInstantInHours(30);
  const { owner, member, task } = await createTeamWithAssignedTask(dueAt);
  await runScheduledJobs(database, WEEK_MINUTES);

  await owner.applyMutations(
    { type: 'updateTask', args: { ...task, dueAt: null } },
    { type: 'updateTask', args: { ...task, dueAt } },
  );

  await runScheduledJobs(database, WEEK_MINUTES);
  expect(await listPushKinds(member)).toEqual(['dueSoon']);
});

test.each<[string, (task: TaskReference, userId: string) => MutationInput]>([
  ['the task is completed', (task) => ({ type: 'moveTask', args: { ...task, status: 'done' } })],
  ['the task is unassigned', (task) => ({ type: 'updateTask', args: { ...task, assigneeId: null } })],
  ['the task is deleted', (task) => ({ type: 'deleteTask', args: task })],
  ['the board is archived', ({ boardId }) => ({ type: 'updateBoard', args: { boardId, archived: true } })],
  ['the assignee is removed', ({ boardId }, userId) => ({ type: 'removeMember', args: { boardId, userId } })],
])('due soon is not pushed after %s', async (_condition, buildMutation) => {
  const { owner, member, task } = await createTeamWithAssignedTask(getInstantInHours(30));

  await owner.applyMutations(buildMutation(task, member.id));

  await runScheduledJobs(database, WEEK_MINUTES);
  expect(await listPushKinds(member)).not.toContain('dueSoon');
});

test('a scheduled job survives a server restart', async () => {
  const config = { ...server.context.config, DATABASE_URL: await createScratchDatabase() };
  onTestFinished(() => dropDatabase(config.DATABASE_URL));
  const firstServer = await createDevServer(config, () => undefined);
  const { member } = await createTeamWithAssignedTask(getInstantInHours(30), await firstServer.listen());

  await firstServer.close();
  const secondServer = await createDevServer(config, () => undefined);
  onTestFinished(secondServer.close);

  await runScheduledJobs(secondServer.context.database, WEEK_MINUTES);
  expect(await listPushKinds(new TestUser(await secondServer.listen(), member.auth))).toEqual(['dueSoon']);
});

test('a delivery to a full inbox keeps the newest 200 rows', async () => {
  const { owner, member, task } = await createTeamWithAssignedTask();
  await sql`
    insert into notifications (id, "userId", kind, "boardId", "taskId", "createdAt", version)
    select gen_random_uuid(), ${member.id}, 'assigned', ${task.boardId}, ${task.taskId}, now() - interval '1 day', 1
    from generate_series(1, 200)
  `.execute(database);

  await owner.applyMutations({ type: 'moveTask', args: { ...task, status: 'review' } });

  await waitForDueJobs(database);
  const kinds = (await member.downloadData()).notifications.listAll().map((notification) => notification.kind);
  expect(kinds).toHaveLength(200);
  expect(kinds).toContain('statusChange');
});

test('PUT /me/push-token stores the token with the session', async () => {
  const user = await TestUser.signUp(server.url);

  await user.api.put('/me/push-token', { pushToken: 'token-1' });

  const sessions = await database.selectFrom('sessions').select('pushToken').where('userId', '=', user.id).execute();
  expect(sessions).toEqual([{ pushToken: 'token-1' }]);
});
