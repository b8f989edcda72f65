import { DomainError } from '../common/DomainError';
import { assignPosition, type PositionAssignment } from '../common/positions';
import { assertRowLimit } from '../common/rowLimits';
import type { Dataset } from '../sync/Dataset';
import { mergeFields } from '../sync/mergeFields';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { RowWrite, RuleContext, RuleResult } from '../sync/rules';
import { requireWritableTask } from '../tasks/taskQueries';
import type { ChecklistItem } from './checklistSchemas';

function requireWritableItem(
  { data, actorId }: RuleContext,
  reference: MutationArgs['deleteChecklistItem'],
): ChecklistItem {
  const task = requireWritableTask(data, reference, actorId);
  const item = data.checklistItems.get(reference.itemId);
  if (item?.taskId !== task.id) {
    throw new DomainError(404, 'item_not_found', `itemId=${reference.itemId} does not exist on taskId=${task.id}`);
  }
  return item;
}

function assignItemPosition(
  data: Dataset,
  move: MutationArgs['reorderChecklistItem'],
): PositionAssignment<ChecklistItem> {
  const siblings = data.checklistItems.listBy('taskId', move.taskId).filter((item) => item.id !== move.itemId);
  return assignPosition(siblings, { previousId: move.previousItemId, nextId: move.nextItemId, fallbackEdge: 'last' });
}

function buildUpdateWrites(items: ChecklistItem[]): RowWrite[] {
  return items.map((row) => ({ operation: 'update', collection: 'checklistItems', row }));
}

export function createChecklistItem(
  { data, actorId, writeTime }: RuleContext,
  args: MutationArgs['createChecklistItem'],
): RuleResult {
  const { boardId, taskId, itemId, text, done } = args;
  requireWritableTask(data, args, actorId);
  assertRowLimit('checklistItemsPerTask', data.checklistItems.listBy('taskId', taskId).length + 1);

  const { position, renumberedSiblings } = assignItemPosition(data, args);
  const item: ChecklistItem = { id: itemId, boardId, taskId, text, done: false, position, updatedAt: writeTime };
  const { row } = mergeFields(item, { text, done }, writeTime);
  return {
    writes: [{ operation: 'insert', collection: 'checklistItems', row }, ...buildUpdateWrites(renumberedSiblings)],
  };
}

export function updateChecklistItem(context: RuleContext, args: MutationArgs['updateChecklistItem']): RuleResult {
  const item = requireWritableItem(context, args);
  const { row, supersededFields } = mergeFields(item, { text: args.text, done: args.done }, context.writeTime);
  return { writes: buildUpdateWrites([row]), supersededFields };
}

export function reorderChecklistItem(context: RuleContext, move: MutationArgs['reorderChecklistItem']): RuleResult {
  const item = requireWritableItem(context, move);
  const { position, renumberedSiblings } = assignItemPosition(context.data, move);
  return { writes: buildUpdateWrites([{ ...item, position }, ...renumberedSiblings]) };
}

export function deleteChecklistItem(context: RuleContext, reference: MutationArgs['deleteChecklistItem']): RuleResult {
  return {
    writes: [{ operation: 'delete', collection: 'checklistItems', row: requireWritableItem(context, reference) }],
  };
}
