import { randomUUID } from 'node:crypto';
import {
  TASK_PRIORITIES,
  TASK_STATUSES,
  type taskArgsSchemas,
  type TaskMove,
  type TaskReference,
} from '@weeklane/domain';
import type { GeneratorContext, MutationGenerators } from './MutationGenerators';

export function pickTask({ data, pickOne }: GeneratorContext): TaskReference | undefined {
  const task = pickOne(data.tasks.listAll());
  return task && { boardId: task.boardId, taskId: task.id };
}

function generateMove(context: GeneratorContext): TaskMove | undefined {
  const task = pickTask(context);
  const status = context.pickOne(TASK_STATUSES);
  return (
    task &&
    status && { ...task, status, previousTaskId: pickTask(context)?.taskId, nextTaskId: pickTask(context)?.taskId }
  );
}

export const taskGenerators: MutationGenerators<keyof typeof taskArgsSchemas> = {
  createTask: ({ data, pickOne, text }) => {
    const board = pickOne(data.boards.listAll());
    return board && { boardId: board.id, taskId: randomUUID(), title: text, status: pickOne(TASK_STATUSES) };
  },
  updateTask: (context) => {
    const task = pickTask(context);
    const { data, pickOne, text } = context;
    const changes = pickOne([
      { title: text },
      { title: text, description: text },
      { recurrence: pickOne([null, { frequency: 'monthly' as const, timeZone: 'Europe/Berlin' }]) },
      { priority: pickOne(TASK_PRIORITIES) },
      { assigneeId: pickOne(data.members.listAll())?.userId },
      { dueAt: pickOne([null, '2099-01-12T16:00:00.000Z', '2099-01-30T16:00:00.000Z']) },
    ]);
    return task && { ...task, ...changes };
  },
  moveTask: generateMove,
  reorderTask: generateMove,
  deleteTask: pickTask,
  restoreTask: ({ earlierMutations, pickOne }) =>
    pickOne(earlierMutations.filter((mutation) => mutation.type === 'deleteTask'))?.args,
};
