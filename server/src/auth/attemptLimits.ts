import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { RateLimitError } from '../http/RateLimitError';
import { hashKey } from './secrets';

/** A fixed-window limit. Its counters are in PostgreSQL, so every server process shares them. */
export interface AttemptLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

const retryAfterSeconds = sql<number>`ceil(extract(epoch from "expiresAt" - now()))::integer`.as('retryAfterSeconds');

function getKeyHash(limit: AttemptLimit, subject: string): string {
  return hashKey(`${limit.name}:${subject}`);
}

/** Counts one attempt by `subject`, and throws a RateLimitError if that exceeds the limit. */
export async function recordAttempt(database: Database, limit: AttemptLimit, subject: string): Promise<void> {
  const isWindowOpen = sql`"attemptCounters"."expiresAt" > now()`;
  const counter = await database
    .insertInto('attemptCounters')
    .values({
      keyHash: getKeyHash(limit, subject),
      attemptCount: 1,
      expiresAt: sql`now() + make_interval(mins => ${limit.windowMinutes})`,
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isWindowOpen} then "attemptCounters"."attemptCount" + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then "attemptCounters"."expiresAt" else excluded."expiresAt" end`,
      }),
    )
    .returning(['attemptCount', retryAfterSeconds])
    .executeTakeFirstOrThrow();
  if (counter.attemptCount > limit.maxCount) {
    throw new RateLimitError(limit.name, counter.retryAfterSeconds);
  }
}

async function assertAttemptsRemain(database: Database, limit: AttemptLimit, subject: string): Promise<void> {
  const exhaustedCounter = await database
    .selectFrom('attemptCounters')
    .select(retryAfterSeconds)
    .where('keyHash', '=', getKeyHash(limit, subject))
    .where('expiresAt', '>', sql<string>`now()`)
    .where('attemptCount', '>=', limit.maxCount)
    .executeTakeFirst();
  if (exhaustedCounter) {
    throw new RateLimitError(limit.name, exhaustedCounter.retryAfterSeconds);
  }
}

/**
 * Runs `checkGuess` and counts only its failures against `limit`. The limit is checked again after a success,
 * so that a burst of parallel guesses learns no more than sequential ones.
 */
export async function checkLimitedGuess(
  database: Database,
  limit: AttemptLimit,
  subject: string,
  checkGuess: () => Promise<boolean>,
): Promise<boolean> {
  await assertAttemptsRemain(database, limit, subject);
  if (await checkGuess()) {
    await assertAttemptsRemain(database, limit, subject);
    return true;
  }
  await recordAttempt(database, limit, subject);
  return false;
}
