import type { TaskMove } from '@weeklane/domain';
import { sql, type RawBuilder } from 'kysely';

/**
 * Selects the moved task and the few tasks that can decide its new position: each named neighbor with the task
 * on its far side, and the first and last task of the column. The cost does not grow with the column.
 */
export function buildNeighborCondition(move: TaskMove): RawBuilder<unknown> {
  const siblings = sql`
    select id from tasks
    where "boardId" = ${move.boardId} and status = ${move.status} and "deletedAt" is null and id <> ${move.taskId}`;
  const previousSortKey = sql`(select position, id from tasks where id = ${move.previousTaskId ?? null})`;
  const nextSortKey = sql`(select position, id from tasks where id = ${move.nextTaskId ?? null})`;
  return sql`id = any(
    ${move.taskId}::uuid
    || array(${siblings} and (position, id) >= ${previousSortKey} order by position, id limit 2)
    || array(${siblings} and (position, id) <= ${nextSortKey} order by position desc, id desc limit 2)
    || array(${siblings} order by position, id limit 1)
    || array(${siblings} order by position desc, id desc limit 1)
  )`;
}
