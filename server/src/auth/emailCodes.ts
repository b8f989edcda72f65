import { randomInt } from 'node:crypto';
import { codeRequestSchema, EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@weeklane/domain';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { enqueueJob, removeFlaggedJobs, type Job } from '../jobs/Job';
import type { MailMessage } from '../mail/Mailer';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { checkLimitedGuess, recordAttempt, type AttemptLimit } from './attemptLimits';
import { hashSecret, verifySecret } from './secrets';

const MAX_ATTEMPTS_PER_CODE = 5;
const CODE_REQUEST_LIMIT: AttemptLimit = { name: 'codeRequestsPerAddress', maxCount: 5, windowMinutes: 15 };
const CODE_FAILURE_LIMIT: AttemptLimit = { name: 'codeFailuresPerAddress', maxCount: 20, windowMinutes: 360 };

function getRecipientFlag(email: string): string {
  return `recipient:${email}`;
}

function buildCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Weeklane code`,
    text: [
      `Your Weeklane code is ${code}.`,
      `It works once, for the next ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.`,
      'If you didn’t ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}

/** Generates the code when it runs, so that no job payload holds one. Earlier codes stay valid until they expire. */
export const sendEmailCodeJob: Job<{ email: string }> = {
  name: 'sendEmailCode',
  payloadSchema: codeRequestSchema,
  maxAttempts: 7,
  listFlags: ({ email }) => [getRecipientFlag(email)],
  async run({ database, mailer }, { email }) {
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    const { id } = await database
      .insertInto('emailCodes')
      .values({
        email,
        codeHash: await hashSecret(code),
        expiresAt: sql`now() + make_interval(mins => ${EMAIL_CODE_LIFETIME_MINUTES})`,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    try {
      await mailer.send(buildCodeMessage(email, code));
    } catch (error) {
      await database.deleteFrom('emailCodes').where('id', '=', id).execute();
      throw error;
    }
  },
};

export async function requestEmailCode(context: ServerContext, email: string): Promise<void> {
  await recordAttempt(context.database, CODE_REQUEST_LIMIT, email);
  await runSyncTransaction(context, (transaction) => enqueueJob(transaction, sendEmailCodeJob, { email }));
}

/** Also removes the jobs that would send a code to `email`. */
export async function deleteEmailCodes(database: Database, email: string): Promise<void> {
  await removeFlaggedJobs(database, getRecipientFlag(email));
  await database.deleteFrom('emailCodes').where('email', '=', email).execute();
}

/** Uses up one attempt of every valid code of the address before it compares any of them. */
async function findMatchingCodeId(database: Database, email: string, code: string): Promise<string | undefined> {
  const validCodes = await database
    .updateTable('emailCodes')
    .set({ attemptCount: sql`"attemptCount" + 1` })
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', sql<string>`now()`)
    .returning(['id', 'codeHash'])
    .execute();
  const matches = await Promise.all(validCodes.map(({ codeHash }) => verifySecret(codeHash, code)));
  return validCodes[matches.indexOf(true)]?.id;
}

/** Returns true for exactly one of several concurrent requests with the right code. */
export function consumeEmailCode(database: Database, email: string, code: string): Promise<boolean> {
  return checkLimitedGuess(database, CODE_FAILURE_LIMIT, email, async () => {
    const codeId = await findMatchingCodeId(database, email, code);
    if (!codeId) {
      return false;
    }
    const deletedCodes = await database.deleteFrom('emailCodes').where('email', '=', email).returning('id').execute();
    return deletedCodes.some(({ id }) => id === codeId);
  });
}
