import { listOpenInvites } from '@weeklane/app/src/services/api/inviteApi';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { createTestInvite } from '@weeklane/dev/testing/invites';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';

const server = await startServerForFile({ environment: { ANDROID_DOWNLOAD_URL: 'https://store.example/?id=1&hl=en' } });

test('the page links to the app with the normalized code', async () => {
  const response = await server.api.inject('/join/abcd-2345');

  expect(response.body).toContain('href="weeklane://join/ABCD2345"');
});

test('the page shows the code in the format of the app and the e-mail', async () => {
  const response = await server.api.inject('/join/ABCD2345');

  expect(response.body).toContain('>ABCD-2345<');
});

test('the page shows only the configured download links', async () => {
  const response = await server.api.inject('/join/ABCD2345');

  expect(response.body).toContain('<a href="https://store.example/?id=1&amp;hl=en">Get it for Android</a>');
  expect(response.body).not.toContain('Get it for iPhone');
});

test('a malformed code gets a 404 page that does not repeat it', async () => {
  const response = await server.api.inject('/join/%3Cxyz%3E');

  expect(response.statusCode).toBe(404);
  expect(response.body).not.toMatch(/xyz/i);
});

test('loading the page leaves the invite open', async () => {
  const team = await createTeam(server.url);
  const invite = await createTestInvite(team);

  await server.api.inject(`/join/${invite.code}`);

  expect(await listOpenInvites(team.owner.api, team.boardId)).toMatchObject([{ invite }]);
});
