import { buildJpegHeader } from '@weeklane/dev/testing/buildJpegHeader';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { uploadAvatar } from '@weeklane/dev/testing/uploadAvatar';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';

const server = await startServerForFile();
const SQUARE_JPEG = buildJpegHeader(512, 512);

async function getStatusCode(path: string): Promise<number> {
  return (await server.api.inject(path)).statusCode;
}

test('an uploaded avatar is served as a JPEG without a session', async () => {
  const avatarUrl = await uploadAvatar(await TestUser.signUp(server.url), SQUARE_JPEG);

  const response = await server.api.inject(avatarUrl);

  expect(response.headers).toMatchObject({ 'content-type': 'image/jpeg', 'x-content-type-options': 'nosniff' });
  expect(response.rawPayload).toEqual(SQUARE_JPEG);
});

test('avatarUrl syncs to the other members of a board', async () => {
  const { owner, member } = await createTeam(server.url);

  const avatarUrl = await uploadAvatar(owner);

  expect((await member.downloadData()).members.listBy('userId', owner.id)).toMatchObject([{ avatarUrl }]);
});

test('a replacement invalidates the previous path', async () => {
  const user = await TestUser.signUp(server.url);
  const previousUrl = await uploadAvatar(user);

  const currentUrl = await uploadAvatar(user);

  expect(await getStatusCode(previousUrl)).toBe(404);
  expect(await getStatusCode(currentUrl)).toBe(200);
});

test('DELETE /me/avatar removes the image and its URL', async () => {
  const user = await TestUser.signUp(server.url);
  const avatarUrl = await uploadAvatar(user);

  await user.api.delete('/me/avatar');

  expect(await getStatusCode(avatarUrl)).toBe(404);
  expect((await user.downloadData()).users.get(user.id)?.avatarUrl).toBeNull();
});

test('deleting the users row cascades to the avatar', async () => {
  const user = await TestUser.signUp(server.url);
  const avatarUrl = await uploadAvatar(user);

  await server.context.database.deleteFrom('users').where('id', '=', user.id).execute();

  expect(await getStatusCode(avatarUrl)).toBe(404);
});

test.each([
  ['HTML declared as a JPEG', 400, Buffer.from('<html><body>Hello</body></html>')],
  ['an empty file', 400, Buffer.alloc(0)],
  ['a truncated frame header', 400, SQUARE_JPEG.subarray(0, 26)],
  ['a non-square image', 400, buildJpegHeader(512, 256)],
  ['an image of 513 pixels', 400, buildJpegHeader(513, 513)],
  ['a file of 500,001 bytes', 413, Buffer.concat([SQUARE_JPEG], 500_001)],
])('PUT /me/avatar rejects %s with %i', async (_description, statusCode, content) => {
  const user = await TestUser.signUp(server.url);

  await expect(uploadAvatar(user, content)).rejects.toMatchObject({ statusCode });
});

test.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
  'PUT /me/avatar rejects a body without a file, sent as %s',
  async (contentType) => {
    const user = await TestUser.signUp(server.url);

    const request = user.api.put('/me/avatar', Buffer.from('{}'), { headers: { 'Content-Type': contentType } });

    await expect(request).rejects.toMatchObject({ statusCode: 400 });
  },
);
