import type { Api } from '../http/createApi';
import { NO_CONTENT_RESPONSE } from '../http/responseSchemas';
import type { ServerContext } from '../ServerContext';
import { cancelDeletion, requestDeletion } from './deletionRequests';

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  api.delete(
    '/me',
    { schema: { summary: 'Request account deletion and end every session', response: NO_CONTENT_RESPONSE } },
    async ({ session }, reply) => {
      await requestDeletion(context, session.userId);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me/deletion-request',
    { schema: { summary: 'Cancel the account deletion request', response: NO_CONTENT_RESPONSE } },
    async ({ session }, reply) => {
      await cancelDeletion(context, session.userId);
      return reply.code(204).send();
    },
  );
}
