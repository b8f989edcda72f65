import { expect, test } from 'vitest';
import { buildTask, createTestId, NOW, OWNER_ID } from '../../test/builders';
import { deriveId } from '../common/deriveId';
import type { Task } from './taskSchemas';
import { buildTaskUpdateWrites } from './taskWrites';

function listActivityIds(task: Task, mutationId: string): string[] {
  const context = { actorId: OWNER_ID, mutationId, writeTime: NOW };
  return buildTaskUpdateWrites(context, task, { ...task, status: 'review', dueAt: NOW })
    .filter((write) => write.collection === 'activities')
    .map((write) => write.row.id);
}

const TASK = buildTask();
const MUTATION_ID = createTestId();

test.each([
  { subject: 'a replayed mutation', task: TASK, mutationId: MUTATION_ID },
  { subject: 'another task', task: buildTask(), mutationId: MUTATION_ID },
  { subject: 'another mutation', task: TASK, mutationId: createTestId() },
])('the activity ids of $subject derive from the task, the kind and the mutation', ({ task, mutationId }) => {
  listActivityIds(TASK, MUTATION_ID);

  const activityIds = listActivityIds(task, mutationId);

  expect(activityIds).toEqual([deriveId(task.id, `status:${mutationId}`), deriveId(task.id, `due:${mutationId}`)]);
});
