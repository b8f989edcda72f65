import {
  boardReferenceSchema,
  inviteAcceptanceRequestSchema,
  inviteCreationRequestSchema,
  inviteLinkSchema,
  inviteListSchema,
  inviteReferenceSchema,
} from '@weeklane/domain';
import type { Api } from '../http/createApi';
import { NO_CONTENT_RESPONSE } from '../http/responseSchemas';
import type { ServerContext } from '../ServerContext';
import { acceptInvite } from './acceptInvite';
import { buildInviteLink } from './buildInviteLink';
import { createInvite } from './createInvite';
import { registerJoinPageRoute } from './joinPageRoute';
import { listOpenInvites, revokeInvite } from './openInvites';

export function registerInviteRoutes(api: Api, context: ServerContext): void {
  const { config, database } = context;
  registerJoinPageRoute(api, config);

  api.post(
    '/boards/:boardId/invites',
    {
      schema: {
        summary: 'Create an invite',
        params: boardReferenceSchema,
        body: inviteCreationRequestSchema,
        response: { 200: inviteLinkSchema },
      },
    },
    async ({ session, params, body }) =>
      buildInviteLink(config, await createInvite(context, session.userId, params.boardId, body)),
  );

  api.get(
    '/boards/:boardId/invites',
    { schema: { summary: 'List the open invites', params: boardReferenceSchema, response: { 200: inviteListSchema } } },
    async ({ session, params }) => {
      const invites = await listOpenInvites(database, session.userId, params.boardId);
      return { invites: invites.map((invite) => buildInviteLink(config, invite)) };
    },
  );

  api.delete(
    '/boards/:boardId/invites/:inviteId',
    { schema: { summary: 'Revoke an invite', params: inviteReferenceSchema, response: NO_CONTENT_RESPONSE } },
    async ({ session, params }, reply) => {
      await revokeInvite(database, session.userId, params);
      return reply.code(204).send();
    },
  );

  api.post(
    '/invites/accept',
    {
      config: { isLimitedByIp: true },
      schema: { summary: 'Join a board', body: inviteAcceptanceRequestSchema, response: { 200: boardReferenceSchema } },
    },
    async ({ session, body }) => ({ boardId: await acceptInvite(context, session.userId, body.code) }),
  );
}
