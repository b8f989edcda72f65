import type { Collection, Invite, MutationResult, Rows } from '@weeklane/domain';
import type { Generated, Kysely } from 'kysely';

/** A synced table has the name of its collection, and a column for each field of its rows. */
type SyncedTables = { [Name in Collection]: Rows[Name] & { version: number } };

interface RestorableColumns {
  deletedAt: string | null;
}

interface Tables extends SyncedTables {
  users: SyncedTables['users'] & { passwordHash: string | null };
  events: SyncedTables['events'] & RestorableColumns;
  tasks: SyncedTables['tasks'] & RestorableColumns;
  notifications: SyncedTables['notifications'] & { emailedAt: string | null };
  scopes: { id: string; version: number };
  syncEpoch: { epoch: string };
  tombstones: { collection: Collection; id: string; scopeId: string; version: number };
  mutationResults: { userId: string; id: string; result: MutationResult };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    signInMethod: 'password' | 'code';
    pushToken: string | null;
    createdAt: Generated<string>;
    expiresAt: string;
  };
  emailCodes: {
    id: Generated<string>;
    email: string;
    codeHash: string;
    attemptCount: Generated<number>;
    expiresAt: string;
  };
  attemptCounters: { keyHash: string; attemptCount: number; expiresAt: string };
  calendarFeeds: { userId: string; secret: string };
  invites: Invite;
  avatars: { id: string; userId: string; content: Buffer };
}

/** The connection pool or one transaction. */
export type Database = Kysely<Tables>;
