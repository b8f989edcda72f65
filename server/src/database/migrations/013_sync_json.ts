import { buildSyncJsonScript } from './buildSyncJsonScript';

export const SYNC_JSON_SCRIPT = [
  buildSyncJsonScript(
    'events',
    'id ownerId title start end allDay notes reminderMin color taskId recurrence exceptions updatedAt',
  ),
  buildSyncJsonScript(
    'tasks',
    `id boardId title description status position priority assigneeId dueAt estimateMinutes recurrence
    successorId completedAt completedBy createdBy updatedAt`,
  ),
  buildSyncJsonScript('checklistItems', 'id boardId taskId text done position updatedAt'),
  buildSyncJsonScript('activities', 'id boardId taskId actorId kind fromValue toValue at'),
  buildSyncJsonScript('comments', 'id boardId taskId authorId text createdAt editedAt updatedAt'),
].join('');
