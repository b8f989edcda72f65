import { avatarResponseSchema } from '@weeklane/domain';
import { buildJpegHeader } from './buildJpegHeader';
import type { TestUser } from './TestUser';

/** Returns the `avatarUrl`. */
export async function uploadAvatar(user: TestUser, content = buildJpegHeader(512, 512)): Promise<string> {
  const response = await user.uploadFile('/me/avatar', content, { method: 'PUT', mimeType: 'image/jpeg' });
  return avatarResponseSchema.parse(response.data).avatarUrl;
}
