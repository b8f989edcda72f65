import { randomUUID } from 'node:crypto';
import type { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { waitUntil } from '@weeklane/dev/testing/waitUntil';
import { mutationArgsSchemas, mutationResponseSchema, type MutationArgs, type MutationType } from '@weeklane/domain';
import { assert, expect, test } from 'vitest';
import {
  allowSignedInUsers,
  collectStatusCodes,
  createActors,
  createResources,
  getRejectionStatusCode,
  MEMBERS_ONLY,
  OWNER_ONLY,
  type Resources,
  type StatusCodes,
} from './permissionFixture';

type MutationCases = {
  [Type in MutationType]: [expectedStatusCodes: StatusCodes, buildArgs: (resources: Resources) => MutationArgs[Type]];
};

const ANY_USER = allowSignedInUsers(200);
const CREATOR_ONLY: StatusCodes = { ...OWNER_ONLY, member: 404 };
/** The owner wrote the fixture's comment. */
const AUTHOR_ONLY = OWNER_ONLY;
const EVENT_FIELDS = { title: 'Trip', start: '2027-01-12', end: '2027-01-12', allDay: true, color: 'green' } as const;

const MUTATION_CASES: MutationCases = {
  updateUser: [ANY_USER, () => ({ timeZone: 'Europe/Paris' })],
  updateNotificationPrefs: [ANY_USER, () => ({ dueSoon: false })],
  markNotificationsRead: [ANY_USER, () => ({ notificationIds: [randomUUID()] })],

  createEvent: [ANY_USER, () => ({ ...EVENT_FIELDS, eventId: randomUUID() })],
  updateEvent: [CREATOR_ONLY, ({ eventId }) => ({ eventId, title: 'Renamed' })],
  updateEventOccurrence: [CREATOR_ONLY, ({ eventId }) => ({ eventId, occurrenceKey: '2027-01-12', isCancelled: true })],
  deleteEvent: [CREATOR_ONLY, ({ eventId }) => ({ eventId })],
  restoreEvent: [CREATOR_ONLY, ({ deletedEventId }) => ({ eventId: deletedEventId })],

  createBoard: [ANY_USER, () => ({ boardId: randomUUID(), name: 'Client B', color: 'teal' })],
  duplicateBoard: [MEMBERS_ONLY, ({ boardId }) => ({ boardId: randomUUID(), sourceBoardId: boardId, name: 'Copy' })],
  updateBoard: [OWNER_ONLY, ({ boardId }) => ({ boardId, name: 'Renamed' })],
  deleteBoard: [OWNER_ONLY, ({ boardId }) => ({ boardId })],
  leaveBoard: [{ ...MEMBERS_ONLY, owner: 409 }, ({ boardId }) => ({ boardId })],
  removeMember: [OWNER_ONLY, ({ boardId, memberId }) => ({ boardId, userId: memberId })],
  transferOwnership: [OWNER_ONLY, ({ boardId, memberId }) => ({ boardId, userId: memberId })],

  createTask: [MEMBERS_ONLY, ({ boardId }) => ({ boardId, taskId: randomUUID(), title: 'New task' })],
  updateTask: [MEMBERS_ONLY, ({ boardId, taskId }) => ({ boardId, taskId, title: 'Renamed' })],
  moveTask: [MEMBERS_ONLY, ({ boardId, taskId }) => ({ boardId, taskId, status: 'done' })],
  reorderTask: [MEMBERS_ONLY, ({ boardId, taskId }) => ({ boardId, taskId, status: 'todo' })],
  deleteTask: [MEMBERS_ONLY, ({ boardId, taskId }) => ({ boardId, taskId })],
  restoreTask: [MEMBERS_ONLY, ({ boardId, deletedTaskId }) => ({ boardId, taskId: deletedTaskId })],

  createChecklistItem: [
    MEMBERS_ONLY,
    ({ boardId, taskId }) => ({ boardId, taskId, itemId: randomUUID(), text: 'New' }),
  ],
  updateChecklistItem: [MEMBERS_ONLY, ({ boardId, taskId, itemId }) => ({ boardId, taskId, itemId, done: true })],
  reorderChecklistItem: [MEMBERS_ONLY, ({ boardId, taskId, itemId }) => ({ boardId, taskId, itemId })],
  deleteChecklistItem: [MEMBERS_ONLY, ({ boardId, taskId, itemId }) => ({ boardId, taskId, itemId })],
  deleteAttachment: [MEMBERS_ONLY, ({ boardId, attachmentId }) => ({ boardId, attachmentId })],

  createComment: [MEMBERS_ONLY, ({ boardId, taskId }) => ({ boardId, taskId, commentId: randomUUID(), text: 'New' })],
  updateComment: [AUTHOR_ONLY, ({ boardId, taskId, commentId }) => ({ boardId, taskId, commentId, text: 'Edited' })],
  deleteComment: [AUTHOR_ONLY, ({ boardId, taskId, commentId }) => ({ boardId, taskId, commentId })],
};

const server = await startServerForFile();
const actors = await createActors(server.url);

/** The rejection tests change nothing, so they share these rows. */
const ownResources = await createResources(actors);
const foreignResources = await createResources(await createActors(server.url));

async function pushMutation(actor: TestUser, type: string, args: object): Promise<number> {
  const mutations = [{ id: randomUUID(), updatedAt: new Date().toISOString(), type, args }];
  const response = await actor.api.post('/mutations', { mutations });
  const [result] = mutationResponseSchema.parse(response.data).results;
  assert(result, `The response has no result for type=${type}`);
  return result.statusCode;
}

test('every mutation type has a case', () => {
  expect(new Set(Object.keys(MUTATION_CASES))).toEqual(new Set(Object.keys(mutationArgsSchemas)));
});

test.each(Object.entries(MUTATION_CASES))('%s checks the role', async (type, [expectedStatusCodes, buildArgs]) => {
  const statusCodes = await collectStatusCodes(actors, (actor, resources) =>
    pushMutation(actor, type, buildArgs(resources)).catch(getRejectionStatusCode),
  );

  expect(statusCodes).toEqual(expectedStatusCodes);
});

test.each<[MutationType, keyof Resources]>([
  ['removeMember', 'memberId'],
  ['transferOwnership', 'memberId'],
  ['updateTask', 'taskId'],
  ['moveTask', 'taskId'],
  ['reorderTask', 'taskId'],
  ['deleteTask', 'taskId'],
  ['restoreTask', 'deletedTaskId'],
  ['createChecklistItem', 'taskId'],
  ['updateChecklistItem', 'itemId'],
  ['reorderChecklistItem', 'itemId'],
  ['deleteChecklistItem', 'itemId'],
  ['deleteAttachment', 'attachmentId'],
  ['createComment', 'taskId'],
  ['updateComment', 'commentId'],
  ['deleteComment', 'commentId'],
])('%s answers 404 for the %s of another board', async (type, idName) => {
  const [, buildArgs] = MUTATION_CASES[type];
  const args = buildArgs({ ...ownResources, [idName]: foreignResources[idName] });

  expect(await pushMutation(actors.owner, type, args)).toBe(404);
});

test.each<[MutationType, keyof Resources]>([
  ['createBoard', 'boardId'],
  ['createEvent', 'eventId'],
  ['createTask', 'taskId'],
  ['createChecklistItem', 'itemId'],
  ['createComment', 'commentId'],
])('%s answers 409 for a %s that another user holds', async (type, idName) => {
  const [, buildArgs] = MUTATION_CASES[type];
  const args = { ...buildArgs(ownResources), [idName]: foreignResources[idName] };

  expect(await pushMutation(actors.owner, type, args)).toBe(409);
});

test.each<MutationType>(['createTask', 'updateTask'])(
  '%s answers 400 for an assignee of another board',
  async (type) => {
    const [, buildArgs] = MUTATION_CASES[type];
    const args = { ...buildArgs(ownResources), assigneeId: foreignResources.memberId };

    expect(await pushMutation(actors.owner, type, args)).toBe(400);
  },
);

test('markNotificationsRead ignores the notification of another user', async () => {
  const { owner, member } = actors;
  const { boardId } = await createResources(actors);
  await owner.createTask(boardId, { assigneeId: member.id });
  const { id } = await waitUntil(async () =>
    (await member.downloadData()).notifications.listAll().find((notification) => notification.boardId === boardId),
  );

  await owner.applyMutations({ type: 'markNotificationsRead', args: { notificationIds: [id] } });

  expect((await member.downloadData()).notifications.get(id)?.readAt).toBeNull();
});
