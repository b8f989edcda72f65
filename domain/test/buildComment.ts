import type { Task, TaskComment } from '../src';
import { createTestId, NOW, OWNER_ID } from './builders';

export function buildComment(task: Task, fields: Partial<TaskComment> = {}): TaskComment {
  return {
    id: createTestId(),
    boardId: task.boardId,
    taskId: task.id,
    authorId: OWNER_ID,
    text: 'Looks good',
    createdAt: NOW,
    editedAt: null,
    updatedAt: NOW,
    ...fields,
  };
}
