import { findCurrentMember } from '../boards/members';
import { requireWritableBoard } from '../boards/permissions';
import { DomainError } from '../common/DomainError';
import type { Dataset } from '../sync/Dataset';
import { mergeFields } from '../sync/mergeFields';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { RowWrite, RuleContext, RuleResult } from '../sync/rules';
import { assignTaskPosition } from './taskPlacement';
import { requireTaskOnBoard, requireWritableTask } from './taskQueries';
import { buildNextTaskWrites, getNextTaskPlacement, shouldCreateNextTask } from './taskRecurrence';
import type { Task } from './taskSchemas';
import { buildNewTask, buildTaskInsertWrites, buildTaskUpdateWrites, getCompletionFields } from './taskWrites';

function assertAssignable(data: Dataset, boardId: string, assigneeId: string | null | undefined): void {
  if (assigneeId && !findCurrentMember(data, boardId, assigneeId)) {
    throw new DomainError(400, 'assignee_not_member', `assigneeId=${assigneeId} is not a member of boardId=${boardId}`);
  }
}

function buildPositionWrites(tasks: Task[]): RowWrite[] {
  return tasks.map((row) => ({ operation: 'update', collection: 'tasks', row }));
}

export function createTask(
  context: RuleContext,
  { boardId, taskId, ...fields }: MutationArgs['createTask'],
): RuleResult {
  const { data, actorId, writeTime } = context;
  requireWritableBoard(data, boardId, actorId);
  assertAssignable(data, boardId, fields.assigneeId);

  const status = fields.status ?? 'todo';
  const { position, renumberedSiblings } = assignTaskPosition(data, { boardId, taskId, status });
  const task = buildNewTask(context, { id: taskId, boardId, title: fields.title, status, position });
  const { row } = mergeFields(task, fields, writeTime);
  return { writes: [...buildTaskInsertWrites(context, row), ...buildPositionWrites(renumberedSiblings)] };
}

export function updateTask(
  context: RuleContext,
  { boardId, taskId, ...changes }: MutationArgs['updateTask'],
): RuleResult {
  const task = requireWritableTask(context.data, { boardId, taskId }, context.actorId);
  assertAssignable(context.data, boardId, changes.assigneeId);

  const { row, supersededFields } = mergeFields(task, changes, context.writeTime);
  return { writes: buildTaskUpdateWrites(context, task, row), supersededFields };
}

/** Merges on `status`; the position and the completion fields win or lose with it. */
export function moveTask(context: RuleContext, move: MutationArgs['moveTask']): RuleResult {
  const task = requireWritableTask(context.data, move, context.actorId);
  const { row, supersededFields } = mergeFields(task, { status: move.status }, context.writeTime);
  if (supersededFields.length > 0) {
    return { writes: [], supersededFields };
  }

  const { position, renumberedSiblings } = assignTaskPosition(context.data, move);
  const completionFields = task.status === move.status ? {} : getCompletionFields(context, move.status);
  const createsNextTask = shouldCreateNextTask(task, move);
  const successorId = createsNextTask ? getNextTaskPlacement(task).taskId : task.successorId;
  const movedTask = { ...row, ...completionFields, position, successorId };
  return {
    writes: [
      ...buildTaskUpdateWrites(context, task, movedTask),
      ...buildPositionWrites(renumberedSiblings),
      ...(createsNextTask ? buildNextTaskWrites(context, task) : []),
    ],
  };
}

/** Has no effect if the task has left `move.status`, so that a late reorder never undoes a move. */
export function reorderTask({ data, actorId }: RuleContext, move: MutationArgs['reorderTask']): RuleResult {
  const task = requireWritableTask(data, move, actorId);
  if (task.status !== move.status) {
    return { writes: [] };
  }
  const { position, renumberedSiblings } = assignTaskPosition(data, move);
  return { writes: buildPositionWrites([{ ...task, position }, ...renumberedSiblings]) };
}

export function deleteTask({ data, actorId }: RuleContext, reference: MutationArgs['deleteTask']): RuleResult {
  return { writes: [{ operation: 'delete', collection: 'tasks', row: requireWritableTask(data, reference, actorId) }] };
}

/**
 * Writes the children again, because devices dropped them with the task. `deletedRows` is empty on a device that
 * did not delete the task itself, which receives the rows with its next pull.
 */
export function restoreTask(
  { data, deletedRows, actorId }: RuleContext,
  reference: MutationArgs['restoreTask'],
): RuleResult {
  requireWritableBoard(data, reference.boardId, actorId);
  if (deletedRows.length === 0 || data.tasks.get(reference.taskId)?.boardId === reference.boardId) {
    return { writes: [] };
  }

  const task = requireTaskOnBoard(deletedRows.find((deletedRow) => deletedRow.collection === 'tasks')?.row, reference);
  const assigneeId = findCurrentMember(data, task.boardId, task.assigneeId)?.userId ?? null;
  const childWrites = deletedRows
    .filter((deletedRow) => deletedRow.collection !== 'tasks')
    .map((child): RowWrite => ({ ...child, operation: 'update' }));
  return { writes: [{ operation: 'restore', collection: 'tasks', row: { ...task, assigneeId } }, ...childWrites] };
}
