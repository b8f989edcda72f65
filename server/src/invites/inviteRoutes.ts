import { randomUUID } from 'node:crypto';
import {
  addMinutesToInstant,
  boardReferenceSchema,
  DomainError,
  INVITE_LIFETIME_DAYS,
  inviteAcceptanceRequestSchema,
  inviteCreationRequestSchema,
  MINUTES_PER_DAY,
  requireOwnedBoard,
} from '@weeklane/domain';
import { addMember } from '../boards/addMember';
import type { Api } from '../http/createApi';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { lockUser } from '../users/accounts';

export function registerInviteRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/boards/:boardId/invites',
    { schema: { summary: 'Create an invite', params: boardReferenceSchema, body: inviteCreationRequestSchema } },
    ({ session, params: { boardId }, body }) =>
      runSyncTransaction(context, async (transaction) => {
        await transaction.lockBoards([boardId]);
        requireOwnedBoard(transaction.data, boardId, session.userId);
        const expiresAt = addMinutesToInstant(transaction.now, INVITE_LIFETIME_DAYS * MINUTES_PER_DAY);
        const invite = await transaction.database
          .insertInto('invites')
          .values({ ...body, id: randomUUID(), boardId, expiresAt })
          .returningAll()
          .executeTakeFirstOrThrow();
        return { invite, url: `${context.config.PUBLIC_URL}/join/${invite.code}` };
      }),
  );

  api.post(
    '/invites/accept',
    { config: { isLimitedByIp: true }, schema: { summary: 'Join a board', body: inviteAcceptanceRequestSchema } },
    ({ session, body }) =>
      runSyncTransaction(context, async (transaction) => {
        const user = await lockUser(transaction, session.userId);
        const { boardId } = await transaction.database
          .updateTable('invites')
          .set({ usedBy: user.id })
          .where('code', '=', body.code)
          .where('usedBy', 'is', null)
          .where('expiresAt', '>', transaction.now)
          .returning('boardId')
          .executeTakeFirstOrThrow(() => new DomainError(410, 'invite_invalid', 'code is unknown, used or expired'));
        await transaction.lockBoards([boardId]);
        await addMember(transaction, boardId, user);
        return { boardId };
      }),
  );
}
