import { listChecklistItems } from '../../checklists/listChecklistItems';
import { deriveId } from '../../common/deriveId';
import { POSITION_STEP } from '../../common/positions';
import type { RowWrite, RuleContext } from '../../sync/rules';
import type { Task } from '../../tasks/taskSchemas';
import { buildNewTask, buildTaskInsertWrites } from '../../tasks/taskWrites';
import { listTasksToCopy } from '../listTasksToCopy';

function buildChecklistCopyWrites({ data, writeTime }: RuleContext, sourceTaskId: string, task: Task): RowWrite[] {
  return listChecklistItems(data, sourceTaskId).map((sourceItem, index) => ({
    operation: 'insert',
    collection: 'checklistItems',
    row: {
      id: deriveId(task.id, `checklistItem:${sourceItem.id}`),
      boardId: task.boardId,
      taskId: task.id,
      text: sourceItem.text,
      done: false,
      position: (index + 1) * POSITION_STEP,
      updatedAt: writeTime,
    },
  }));
}

/**
 * Copies the tasks of `sourceBoardId` into the first column of `boardId`, assigned to the actor.
 * The ids are derived, so a mutation of a copy that was queued offline finds the same row on the server.
 */
export function buildTaskCopyWrites(context: RuleContext, sourceBoardId: string, boardId: string): RowWrite[] {
  const sourceTasks = listTasksToCopy(context.data, sourceBoardId);

  return sourceTasks.flatMap(({ id: sourceTaskId, title, description, priority, estimateMinutes }, index) => {
    const task = buildNewTask(context, {
      id: deriveId(boardId, `task:${sourceTaskId}`),
      boardId,
      title,
      description,
      priority,
      estimateMinutes,
      status: 'todo',
      position: (index + 1) * POSITION_STEP,
      assigneeId: context.actorId,
    });
    return [...buildTaskInsertWrites(context, task), ...buildChecklistCopyWrites(context, sourceTaskId, task)];
  });
}
