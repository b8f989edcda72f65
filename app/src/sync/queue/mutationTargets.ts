import { getTable, type Collection, type Dataset, type MutationInput, type Rows } from '@weeklane/domain';

interface RowReference {
  collection: Collection;
  id: string;
}

/** The arguments that name a row, each child before its parent. */
const ID_ARGUMENTS: [string, Collection][] = [
  ['eventId', 'events'],
  ['requiredEventId', 'events'],
  ['itemId', 'checklistItems'],
  ['attachmentId', 'attachments'],
  ['commentId', 'comments'],
  ['taskId', 'tasks'],
  ['boardId', 'boards'],
  ['sourceBoardId', 'boards'],
];

/** Lists the row that the mutation targets, then the rows that it depends on. */
function listRowReferences(mutation: MutationInput): RowReference[] {
  const args: Record<string, unknown> = mutation.args;
  return ID_ARGUMENTS.flatMap(([argumentName, collection]) => {
    const id = args[argumentName];
    return typeof id === 'string' ? [{ collection, id }] : [];
  });
}

export function getTargetId(mutation: MutationInput): string | undefined {
  return listRowReferences(mutation)[0]?.id;
}

export function findTargetRow(data: Dataset, mutation: MutationInput, userId: string): Rows[Collection] | undefined {
  const [target] = listRowReferences(mutation);
  if (target) {
    return getTable(data, target.collection).get(target.id);
  }
  return mutation.type === 'updateNotificationPrefs' ? data.notificationPrefs.get(userId) : data.users.get(userId);
}

/** Reads the name from a row, or from the arguments of the mutation that creates one. */
export function getSubjectName(fields: Record<string, unknown>): string | null {
  const subjectName = fields.title ?? fields.name ?? fields.text ?? fields.fileName;
  return typeof subjectName === 'string' ? subjectName : null;
}

function isCreateMutation(mutation: MutationInput): boolean {
  return mutation.type.startsWith('create') || mutation.type === 'duplicateBoard';
}

export function isRestoreMutation(mutation: MutationInput): boolean {
  return mutation.type.startsWith('restore');
}

/** True when an argument of `mutation` names the row that `earlierMutation` creates or restores. */
export function isDependentOn(mutation: MutationInput, earlierMutation: MutationInput): boolean {
  const providesRow = isCreateMutation(earlierMutation) || isRestoreMutation(earlierMutation);
  const providedId = getTargetId(earlierMutation);
  return providesRow && listRowReferences(mutation).some((reference) => reference.id === providedId);
}
