import type { Member } from '../boards/boardSchemas';
import { deriveId } from '../common/deriveId';
import { LruCache } from '../common/LruCache';
import type { Dataset } from '../sync/Dataset';
import type { RowWrite, RuleContext } from '../sync/rules';
import type { Activity, Task } from './taskSchemas';

export type ActivityContext = Pick<RuleContext, 'actorId' | 'mutationId' | 'writeTime'>;
type ActivityChange = Pick<Activity, 'kind' | 'fromValue' | 'toValue'>;

const TRACKED_FIELDS = [
  { kind: 'status', field: 'status' },
  { kind: 'assigned', field: 'assigneeId' },
  { kind: 'due', field: 'dueAt' },
] as const;

const MAX_CACHED_ACTIVITY_IDS = 2000;

/** A device replays its pending mutations after every pull, and computes the SHA-1 of `deriveId` in JavaScript. */
const activityIdCache = new LruCache<string>(MAX_CACHED_ACTIVITY_IDS);

function buildActivityWrite(
  { actorId, mutationId, writeTime }: ActivityContext,
  { id: taskId, boardId }: Task,
  { kind, fromValue, toValue }: ActivityChange,
): RowWrite {
  const key = `${kind}:${mutationId}`;
  const id = activityIdCache.getValue(`${taskId}:${key}`, () => deriveId(taskId, key));
  const activity: Activity = { kind, fromValue, toValue, id, boardId, taskId, actorId, at: writeTime };
  return { operation: 'insert', collection: 'activities', row: activity };
}

export function getCompletionFields(
  { actorId, writeTime }: ActivityContext,
  status: Task['status'],
): Pick<Task, 'completedAt' | 'completedBy'> {
  return status === 'done'
    ? { completedAt: writeTime, completedBy: actorId }
    : { completedAt: null, completedBy: null };
}

/** Returns a task with a default in every field that `fields` leaves out. */
export function buildNewTask(
  context: ActivityContext,
  fields: Pick<Task, 'id' | 'boardId' | 'title' | 'status' | 'position'> & Partial<Task>,
): Task {
  return {
    description: null,
    priority: 'medium',
    assigneeId: null,
    dueAt: null,
    estimateMinutes: null,
    recurrence: null,
    successorId: null,
    createdBy: context.actorId,
    updatedAt: context.writeTime,
    ...getCompletionFields(context, fields.status),
    ...fields,
  };
}

export function buildTaskInsertWrites(context: ActivityContext, task: Task): RowWrite[] {
  return [
    { operation: 'insert', collection: 'tasks', row: task },
    buildActivityWrite(context, task, { kind: 'created', fromValue: null, toValue: task.status }),
  ];
}

/** Writes `nextTask` and one activity for each tracked field that differs from `previousTask`. */
export function buildTaskUpdateWrites(context: ActivityContext, previousTask: Task, nextTask: Task): RowWrite[] {
  const activityWrites = TRACKED_FIELDS.filter(({ field }) => previousTask[field] !== nextTask[field]).map(
    ({ kind, field }) =>
      buildActivityWrite(context, nextTask, { kind, fromValue: previousTask[field], toValue: nextTask[field] }),
  );
  return [{ operation: 'update', collection: 'tasks', row: nextTask }, ...activityWrites];
}

/** Unassigns every task of `member` on that member's board. */
export function buildUnassignmentWrites(data: Dataset, context: ActivityContext, member: Member): RowWrite[] {
  return data.tasks
    .listBy('boardId', member.boardId)
    .filter((task) => task.assigneeId === member.userId)
    .flatMap((task) => buildTaskUpdateWrites(context, task, { ...task, assigneeId: null }));
}
