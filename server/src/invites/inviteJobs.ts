import { formatInviteCode, idSchema, INVITE_LIFETIME_DAYS, type InviteLink } from '@weeklane/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Job } from '../jobs/Job';
import type { MailMessage } from '../mail/Mailer';
import { buildInviteLink } from './buildInviteLink';

function buildInviteMessage(
  { invite, url }: InviteLink,
  ownerName: string,
  boardName: string,
): Omit<MailMessage, 'to'> {
  const subject = `${ownerName} invited you to “${boardName}” on Weeklane`.replace(/\s+/g, ' ');
  return {
    subject,
    text: [
      `${subject}, the app for your week and your team’s work.`,
      `Open this link on your phone to join:\n${url}`,
      `Or tap “Enter code” on the Boards tab and type ${formatInviteCode(invite.code)}.`,
      `The invite works for one person, for the next ${INVITE_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this message.`,
    ].join('\n\n'),
  };
}

/** Sends nothing for an invite that was revoked or used in the meantime. */
export const sendInviteEmailJob: Job<{ inviteId: string }> = {
  name: 'sendInviteEmail',
  payloadSchema: z.object({ inviteId: idSchema }),
  maxAttempts: 12,
  async run({ config, database, mailer }, { inviteId }) {
    const invite = await database
      .selectFrom('invites')
      .innerJoin('boards', 'boards.id', 'invites.boardId')
      .innerJoin('users', 'users.id', 'boards.ownerId')
      .selectAll('invites')
      .select(['users.displayName as ownerName', 'boards.name as boardName'])
      .where('invites.id', '=', inviteId)
      .where('invites.usedBy', 'is', null)
      .executeTakeFirst();
    if (invite?.email) {
      const message = buildInviteMessage(buildInviteLink(config, invite), invite.ownerName, invite.boardName);
      await mailer.send({ to: invite.email, ...message });
    }
  },
};

/** An invite can hold the address of someone without an account, so it is not kept past its expiry. */
export const deleteExpiredInvitesJob: Job<unknown> = {
  name: 'deleteExpiredInvites',
  payloadSchema: z.unknown(),
  schedule: '40 3 * * *',
  async run({ database }) {
    await database
      .deleteFrom('invites')
      .where('expiresAt', '<=', sql<string>`now()`)
      .execute();
  },
};
