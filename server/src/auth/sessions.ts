import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@weeklane/domain';
import type pg from 'pg';
import { batchQuery } from '../database/batchQuery';
import type { Database } from '../database/schema';
import { sendPreparedStatement } from '../database/sendPreparedStatement';
import type { SyncTransaction } from '../sync/SyncTransaction';
import { hashKey } from './secrets';

const TOKEN_BYTE_COUNT = 32;

/** A session expires after this long without a request. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

const SESSIONS_SQL = `
  select id, "userId", "signInMethod", "createdAt", "expiresAt", "tokenHash" from sessions
  where "tokenHash" = any($1) and "expiresAt" > now()`;

export interface Session {
  id: string;
  userId: string;
  signInMethod: 'password' | 'code';
  createdAt: string;
}

type SessionRow = Session & { expiresAt: string; tokenHash: string };

const selectSession = batchQuery(async (pool, tokenHashes: readonly string[]) => {
  const { rows } = await sendPreparedStatement<SessionRow>(pool, SESSIONS_SQL, [tokenHashes]);
  return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
});

function getNextExpiry(): string {
  return new Date(Date.now() + SESSION_LIFETIME_MS).toISOString();
}

/** Returns the token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  signInMethod: Session['signInMethod'],
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ userId, signInMethod, tokenHash: hashKey(token), expiresAt: getNextExpiry() })
    .execute();
  return token;
}

/** Extends the session that it finds, at most once a day. */
export async function findSession(pool: pg.Pool, token: string): Promise<Session | undefined> {
  const session = await selectSession(pool, hashKey(token));
  if (session && Date.parse(session.expiresAt) - Date.now() < SESSION_LIFETIME_MS - DAY_MS) {
    await pool.query('update sessions set "expiresAt" = $2 where id = $1', [session.id, getNextExpiry()]);
  }
  return session;
}

/** Ends every session of the user but `keptSessionId`, and disconnects their sockets after the commit. */
export async function endSessions(
  transaction: SyncTransaction,
  userId: string,
  keptSessionId: string | null,
): Promise<void> {
  const endedSessions = await transaction.database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .returning('id')
    .execute();
  transaction.onCommit((liveUpdates) => liveUpdates.disconnectSessions(endedSessions.map((session) => session.id)));
}
