import { createSocket } from '@weeklane/app/src/sync/liveConnection';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { connectSocket, startServerForFile, waitForSocketEvent } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';

const server = await startServerForFile();

test("a commit sends scopeChanged, without row data, to the board's members", async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  const signal = waitForSocketEvent(await connectSocket(member), 'scopeChanged');

  await owner.createTask(boardId);

  expect(await signal).toEqual({ scopeId: boardId });
});

test("logout disconnects the session's socket", async () => {
  const user = await TestUser.signUp(server.url);
  const disconnection = waitForSocketEvent(await connectSocket(user), 'disconnect');

  await user.api.post('/auth/logout', {});

  expect(await disconnection).toBe('io server disconnect');
});

test('a socket without a valid token is rejected', async () => {
  const socket = createSocket(server.url, 'invalid-token').connect();

  expect(await waitForSocketEvent(socket, 'connect_error')).toMatchObject({ message: 'session_invalid' });
});
