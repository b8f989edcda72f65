import { emailChangeRequestSchema, passwordChangeRequestSchema } from '@weeklane/domain';
import type { Api } from '../http/createApi';
import { NO_CONTENT_RESPONSE } from '../http/responseSchemas';
import type { ServerContext } from '../ServerContext';
import { changePassword, confirmEmail } from './credentialChanges';

export function registerCredentialRoutes(api: Api, context: ServerContext): void {
  api.put(
    '/me/password',
    { schema: { summary: 'Set a new password', body: passwordChangeRequestSchema, response: NO_CONTENT_RESPONSE } },
    async ({ session, body }, reply) => {
      await changePassword(context, session, body);
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/email',
    {
      schema: {
        summary: 'Verify or change the address',
        body: emailChangeRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, body }, reply) => {
      await confirmEmail(context, session, body);
      return reply.code(204).send();
    },
  );
}
