import { avatarResponseSchema, idSchema } from '@weeklane/domain';
import { z } from 'zod';
import type { Api } from '../http/createApi';
import { NO_CONTENT_RESPONSE } from '../http/responseSchemas';
import type { ServerContext } from '../ServerContext';
import { deleteAvatar, getAvatarContent, saveAvatar } from './avatars';
import { readAvatarUpload } from './readAvatarUpload';

const AVATAR_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'private, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export function registerAvatarRoutes(api: Api, context: ServerContext): void {
  api.put(
    '/me/avatar',
    {
      schema: {
        summary: 'Add or replace the avatar',
        consumes: ['multipart/form-data'],
        response: { 200: avatarResponseSchema },
      },
    },
    async (request) => ({
      avatarUrl: await saveAvatar(context, request.session.userId, await readAvatarUpload(request)),
    }),
  );

  api.delete(
    '/me/avatar',
    { schema: { summary: 'Remove the avatar', response: NO_CONTENT_RESPONSE } },
    async ({ session }, reply) => {
      await deleteAvatar(context, session.userId);
      return reply.code(204).send();
    },
  );

  api.get(
    '/avatars/:avatarId',
    {
      config: { isPublic: true },
      schema: { summary: 'Download an avatar', produces: ['image/jpeg'], params: z.object({ avatarId: idSchema }) },
    },
    async ({ params }, reply) => {
      const content = await getAvatarContent(context.database, params.avatarId);
      return reply.headers(AVATAR_HEADERS).send(content);
    },
  );
}
