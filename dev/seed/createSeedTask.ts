import { randomUUID } from 'node:crypto';
import type { TaskReference } from '@weeklane/domain';
import { createSeedEvent } from './createSeedEvent';
import type { Seeder } from './Seeder';
import type { SeedTask, SeedTime } from './seedTypes';
import type { LoginName } from './testLogins';

export const CREATION_TIME: SeedTime = [-28, '09:30'];

async function createRelatedRows(
  seeder: Seeder,
  reference: TaskReference,
  creator: LoginName,
  task: SeedTask,
): Promise<void> {
  const { title, assignee, checklist = {}, comments = [], block } = task;
  for (const [text, done] of Object.entries(checklist)) {
    await seeder.pushMutation(creator, {
      type: 'createChecklistItem',
      args: { ...reference, itemId: randomUUID(), text, done },
    });
  }
  for (const { author, mention, text, time } of comments) {
    const args = {
      ...reference,
      commentId: randomUUID(),
      text: mention ? `<@${seeder.getUserId(mention)}> ${text}` : text,
    };
    await seeder.pushMutation(author, { type: 'createComment', args }, seeder.getInstant(time));
  }
  if (block && assignee) {
    await createSeedEvent(seeder, assignee, { title, color: 'gray', ...block }, reference.taskId);
  }
}

/** `moveTime` is when the task left To Do, if it has. */
export async function createSeedTask(
  seeder: Seeder,
  boardId: string,
  creator: LoginName,
  task: SeedTask,
  moveTime: SeedTime,
): Promise<void> {
  const { title, description, priority, status, assignee, due, estimateMinutes, frequency } = task;
  const reference = { boardId, taskId: randomUUID() };
  const extraMinutes = task.isAtRisk ? seeder.countRemainingWorkingMinutes() : 0;
  const args = {
    ...reference,
    title,
    description,
    priority,
    assigneeId: assignee && seeder.getUserId(assignee),
    dueAt: due && seeder.getInstant(due),
    estimateMinutes: estimateMinutes && estimateMinutes + extraMinutes,
    recurrence: frequency && { frequency, timeZone: seeder.timeZone },
  };
  await seeder.pushMutation(creator, { type: 'createTask', args }, seeder.getInstant(CREATION_TIME));
  await createRelatedRows(seeder, reference, creator, task);
  if (status !== 'todo') {
    await seeder.pushMutation(
      assignee ?? creator,
      { type: 'moveTask', args: { ...reference, status } },
      seeder.getInstant(moveTime),
    );
  }
}
