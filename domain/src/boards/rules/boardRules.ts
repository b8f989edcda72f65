import { assertCanOwnAnotherBoard } from '../../plans/planLimits';
import { mergeFields } from '../../sync/mergeFields';
import type { MutationArgs } from '../../sync/mutationSchemas';
import type { RuleContext, RuleResult } from '../../sync/rules';
import { requireUserRow } from '../../users/requireUserRow';
import type { Board } from '../boardSchemas';
import { buildMember } from '../members';
import { assertNotArchived, requireOwnedBoard, requireReadableBoard } from '../permissions';
import { buildTaskCopyWrites } from './buildTaskCopyWrites';

export function createBoard(
  { data, actorId, writeTime, now }: RuleContext,
  { boardId, ...fields }: MutationArgs['createBoard'],
): RuleResult {
  const owner = requireUserRow(data.users.get(actorId), actorId);
  assertCanOwnAnotherBoard(data, actorId, now);
  const board: Board = {
    ...fields,
    id: boardId,
    boardId,
    ownerId: actorId,
    archived: false,
    createdAt: writeTime,
    updatedAt: writeTime,
  };
  return {
    writes: [
      { operation: 'insert', collection: 'boards', row: mergeFields(board, fields, writeTime).row },
      { operation: 'insert', collection: 'members', row: buildMember(boardId, owner, 'owner', writeTime) },
    ],
  };
}

/** Any member may duplicate a board, also an archived one. The actor is the copy's owner and only member. */
export function duplicateBoard(
  context: RuleContext,
  { boardId, sourceBoardId, name }: MutationArgs['duplicateBoard'],
): RuleResult {
  const { color } = requireReadableBoard(context.data, sourceBoardId, context.actorId);
  const boardWrites = createBoard(context, { boardId, name, color }).writes;
  return { writes: [...boardWrites, ...buildTaskCopyWrites(context, sourceBoardId, boardId)] };
}

export function updateBoard(
  { data, actorId, writeTime, now }: RuleContext,
  { boardId, ...changes }: MutationArgs['updateBoard'],
): RuleResult {
  const board = requireOwnedBoard(data, boardId, actorId);
  if (changes.archived === undefined) {
    assertNotArchived(board);
  }
  const { row, supersededFields } = mergeFields(board, changes, writeTime);
  if (board.archived && !row.archived) {
    assertCanOwnAnotherBoard(data, actorId, now);
  }
  return { writes: [{ operation: 'update', collection: 'boards', row }], supersededFields };
}

export function deleteBoard({ data, actorId }: RuleContext, { boardId }: MutationArgs['deleteBoard']): RuleResult {
  return { writes: [{ operation: 'delete', collection: 'boards', row: requireOwnedBoard(data, boardId, actorId) }] };
}
