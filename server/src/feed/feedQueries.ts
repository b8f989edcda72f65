import { randomBytes } from 'node:crypto';
import type { NotNull } from 'kysely';
import type { Database } from '../database/schema';

export interface FeedDeadline {
  taskId: string;
  title: string;
  description: string | null;
  dueAt: string;
  updatedAt: string;
  boardName: string;
}

const SECRET_BYTE_COUNT = 32;

export async function findFeedSecret(database: Database, userId: string): Promise<string | null> {
  const feed = await database
    .selectFrom('calendarFeeds')
    .select('secret')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return feed?.secret ?? null;
}

/** Revokes the previous secret. The secret is stored unhashed, because Settings shows the URL again. */
export async function replaceFeedSecret(database: Database, userId: string): Promise<string> {
  const secret = randomBytes(SECRET_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('calendarFeeds')
    .values({ userId, secret })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ secret }))
    .execute();
  return secret;
}

export async function deleteFeed(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}

/** Returns null while the account's deletion is pending. */
export async function findFeedUserId(database: Database, secret: string): Promise<string | null> {
  const user = await database
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'calendarFeeds.userId')
    .select('users.id')
    .where('calendarFeeds.secret', '=', secret)
    .where('users.deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  return user?.id ?? null;
}

/** Selects the open tasks of active boards that are assigned to the user and have a due date. */
export function selectFeedDeadlines(database: Database, userId: string): Promise<FeedDeadline[]> {
  return database
    .selectFrom('members')
    .innerJoin('boards', 'boards.id', 'members.boardId')
    .innerJoin('tasks', 'tasks.boardId', 'boards.id')
    .select([
      'tasks.id as taskId',
      'tasks.title',
      'tasks.description',
      'tasks.dueAt',
      'tasks.updatedAt',
      'boards.name as boardName',
    ])
    .where('members.userId', '=', userId)
    .where('members.leftAt', 'is', null)
    .where('boards.archived', '=', false)
    .where('tasks.assigneeId', '=', userId)
    .where('tasks.status', '!=', 'done')
    .where('tasks.deletedAt', 'is', null)
    .where('tasks.dueAt', 'is not', null)
    .$narrowType<{ dueAt: NotNull }>()
    .orderBy('tasks.dueAt')
    .orderBy('tasks.id')
    .execute();
}
