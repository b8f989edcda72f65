import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { TEST_PASSWORD } from '@weeklane/dev/seed/testLogins';
import { buildJpegHeader } from '@weeklane/dev/testing/buildJpegHeader';
import { createTestInvite } from '@weeklane/dev/testing/invites';
import { waitForEmailCode } from '@weeklane/dev/testing/mailbox';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { buildTrelloExport } from '@weeklane/dev/testing/trelloExports';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { generateInviteCode } from '@weeklane/domain';
import type { FastifyInstance } from 'fastify';
import { expect, test } from 'vitest';
import { z } from 'zod';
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

type RouteCase = [
  expectedStatusCodes: StatusCodes,
  sendRequest: (actor: TestUser, resources: Resources) => Promise<{ status: number }>,
];

const ANY_USER = allowSignedInUsers(200);
const ANY_USER_NO_CONTENT = allowSignedInUsers(204);
const TRELLO_EXPORT = buildTrelloExport();

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /feeds/:secret/deadlines.ics',
  'GET /join/:code',
  'GET /avatars/:avatarId',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/code/request',
  'POST /auth/code/verify',
];

const SESSION_ROUTE_CASES: Record<string, RouteCase> = {
  'POST /auth/logout': [ANY_USER_NO_CONTENT, ({ api }) => api.post('/auth/logout', {})],
  'GET /sync': [ANY_USER, ({ api }) => api.get('/sync')],
  'POST /sync': [ANY_USER, ({ api }) => api.post('/sync', {})],
  'POST /mutations': [ANY_USER, ({ api }) => api.post('/mutations', { mutations: [] })],

  'DELETE /me': [ANY_USER_NO_CONTENT, ({ api }) => api.delete('/me')],
  'DELETE /me/deletion-request': [ANY_USER_NO_CONTENT, ({ api }) => api.delete('/me/deletion-request')],
  'GET /me/feed': [ANY_USER, ({ api }) => api.get('/me/feed')],
  'PUT /me/feed': [ANY_USER, ({ api }) => api.put('/me/feed', {})],
  'DELETE /me/feed': [ANY_USER_NO_CONTENT, ({ api }) => api.delete('/me/feed')],
  'POST /imports/ics': [ANY_USER, (actor) => actor.uploadFile('/imports/ics', 'BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n')],
  'POST /imports/trello/preview': [ANY_USER, (actor) => actor.uploadFile('/imports/trello/preview', TRELLO_EXPORT)],
  'POST /imports/trello': [
    ANY_USER,
    (actor) => actor.uploadFile(`/imports/trello?boardId=${randomUUID()}`, TRELLO_EXPORT),
  ],
  'GET /me/export': [ANY_USER, ({ api }) => api.get('/me/export')],
  'GET /me/storage': [ANY_USER, ({ api }) => api.get('/me/storage')],
  'GET /me/plan': [ANY_USER, ({ api }) => api.get('/me/plan')],
  'POST /me/plan': [ANY_USER, ({ api }) => api.post('/me/plan', { plan: 'pro' })],
  'PUT /me/avatar': [ANY_USER, (actor) => actor.uploadFile('/me/avatar', buildJpegHeader(64, 64), { method: 'PUT' })],
  'DELETE /me/avatar': [ANY_USER_NO_CONTENT, ({ api }) => api.delete('/me/avatar')],
  'PUT /me/push-token': [ANY_USER_NO_CONTENT, ({ api }) => api.put('/me/push-token', { pushToken: 'token' })],
  'PUT /me/password': [
    ANY_USER_NO_CONTENT,
    ({ api }) => api.put('/me/password', { password: 'a new password', currentPassword: TEST_PASSWORD }),
  ],
  'PUT /me/email': [
    ANY_USER_NO_CONTENT,
    async ({ api, apiUrl, email }) => api.put('/me/email', { email, code: await waitForEmailCode(apiUrl, email) }),
  ],

  'POST /invites/accept': [
    ANY_USER,
    async ({ api, apiUrl }) => api.post('/invites/accept', { code: await createForeignInviteCode(apiUrl) }),
  ],
  'POST /boards/:boardId/invites': [
    OWNER_ONLY,
    ({ api }, { boardId }) => api.post(`/boards/${boardId}/invites`, { code: generateInviteCode(crypto) }),
  ],
  'GET /boards/:boardId/invites': [OWNER_ONLY, ({ api }, { boardId }) => api.get(`/boards/${boardId}/invites`)],
  'DELETE /boards/:boardId/invites/:inviteId': [
    { ...OWNER_ONLY, owner: 204 },
    ({ api }, { boardId, inviteId }) => api.delete(`/boards/${boardId}/invites/${inviteId}`),
  ],

  'GET /boards/:boardId/deleted-tasks': [
    MEMBERS_ONLY,
    ({ api }, { boardId }) => api.get(`/boards/${boardId}/deleted-tasks`),
  ],
  'GET /attachments/:attachmentId': [
    MEMBERS_ONLY,
    ({ api }, { attachmentId }) => api.get(`/attachments/${attachmentId}`),
  ],
  'POST /tasks/:taskId/attachments': [
    MEMBERS_ONLY,
    (actor, { taskId }) =>
      actor.uploadFile(`/tasks/${taskId}/attachments?attachmentId=${randomUUID()}&fileName=notes.txt`, 'hello'),
  ],
};

const registeredRoutes = { public: new Set<string>(), session: new Set<string>() };

/** Fastify publishes each new instance on a diagnostics channel before any route is added to it. */
function recordRoutes(message: unknown): void {
  const { fastify } = z.object({ fastify: z.custom<FastifyInstance>() }).parse(message);
  fastify.addHook('onRoute', ({ method, url, config }) => {
    if (method !== 'HEAD' && method !== 'OPTIONS' && !url.startsWith('/dev/')) {
      registeredRoutes[config?.isPublic ? 'public' : 'session'].add(`${String(method)} ${url}`);
    }
  });
}

subscribe('fastify.initialization', recordRoutes);
const server = await startServerForFile();
unsubscribe('fastify.initialization', recordRoutes);

async function createForeignInviteCode(apiUrl: string): Promise<string> {
  const owner = await TestUser.signUp(apiUrl);
  const invite = await createTestInvite({ owner, boardId: await owner.createBoard() });
  return invite.code;
}

test('only the expected routes are public', () => {
  expect(registeredRoutes.public).toEqual(new Set(PUBLIC_ROUTES));
});

test('every route that needs a session has a case', () => {
  expect(registeredRoutes.session).toEqual(new Set(Object.keys(SESSION_ROUTE_CASES)));
});

test.each(Object.entries(SESSION_ROUTE_CASES))('%s checks the role', async (_route, [expectedCodes, sendRequest]) => {
  const statusCodes = await collectStatusCodes(await createActors(server.url), (actor, resources) =>
    sendRequest(actor, resources).then((response) => response.status, getRejectionStatusCode),
  );

  expect(statusCodes).toEqual(expectedCodes);
});

test.each(['removedMember', 'nonMember'] as const)('a sync as %s holds nothing of the board', async (role) => {
  const actors = await createActors(server.url);
  const { boardId } = await createResources(actors);

  const page = await actors[role].pullPage();

  expect(Object.values(page.changes).flat()).not.toContainEqual(expect.objectContaining({ boardId }));
});

test('a sync as member holds no event of the owner', async () => {
  const actors = await createActors(server.url);
  await createResources(actors);

  const data = await actors.member.downloadData();

  expect(data.events.listAll()).toEqual([]);
});

test('revoking answers 404 for the inviteId of another board', async () => {
  const actors = await createActors(server.url);
  const { inviteId } = await createResources(actors);
  const ownBoardId = await actors.nonMember.createBoard();

  const request = actors.nonMember.api.delete(`/boards/${ownBoardId}/invites/${inviteId}`);

  await expect(request).rejects.toMatchObject({ statusCode: 404 });
});
