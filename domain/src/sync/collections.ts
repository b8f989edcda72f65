import { z } from 'zod';
import { attachmentSchema } from '../attachments/attachmentSchemas';
import { boardSchema, memberSchema } from '../boards/boardSchemas';
import { checklistItemSchema } from '../checklists/checklistSchemas';
import { commentSchema } from '../comments/commentSchemas';
import { eventSchema } from '../events/eventSchemas';
import { notificationSchema } from '../notifications/notificationSchemas';
import { activitySchema, taskSchema } from '../tasks/taskSchemas';
import { notificationPrefsSchema, userSchema } from '../users/userSchemas';

/** The synced collections, each parent before its children. A key is also the name of the server's table. */
export const rowSchemas = {
  users: userSchema,
  notificationPrefs: notificationPrefsSchema,
  events: eventSchema,
  boards: boardSchema,
  members: memberSchema,
  tasks: taskSchema,
  checklistItems: checklistItemSchema,
  attachments: attachmentSchema,
  activities: activitySchema,
  comments: commentSchema,
  notifications: notificationSchema,
};

export type Collection = keyof typeof rowSchemas;
export type Rows = { [Name in Collection]: z.output<(typeof rowSchemas)[Name]> };
export type RowSet = { [Name in Collection]?: readonly Rows[Name][] };

export type CollectionRow<Name extends Collection = Collection> = {
  [Key in Name]: { collection: Key; row: Rows[Key] };
}[Name];

export const COLLECTIONS: readonly Collection[] = z.object(rowSchemas).keyof().options;

/** Rows that are hidden, restored and erased together with their task. */
export const TASK_CHILD_COLLECTIONS = ['checklistItems', 'attachments', 'activities', 'comments'] as const;

export const BOARD_COLLECTIONS = ['boards', 'members', 'tasks', ...TASK_CHILD_COLLECTIONS] as const;

export function toCollectionRow<Name extends Collection>(collection: Name, row: Rows[Name]): CollectionRow<Name> {
  return { collection, row };
}

export function listCollectionRows(rowSet: RowSet): CollectionRow[] {
  return COLLECTIONS.flatMap((collection) => rowSet[collection]?.map((row) => toCollectionRow(collection, row)) ?? []);
}
