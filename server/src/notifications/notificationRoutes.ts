import { pushTokenRequestSchema } from '@weeklane/domain';
import type { Api } from '../http/createApi';
import { NO_CONTENT_RESPONSE } from '../http/responseSchemas';
import type { ServerContext } from '../ServerContext';

export function registerNotificationRoutes(api: Api, { database }: ServerContext): void {
  api.put(
    '/me/push-token',
    {
      schema: {
        summary: 'Store the push token of this session',
        body: pushTokenRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, body }, reply) => {
      await database.updateTable('sessions').set({ pushToken: body.pushToken }).where('id', '=', session.id).execute();
      return reply.code(204).send();
    },
  );
}
