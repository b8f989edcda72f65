import { DomainError, type Dataset, type MutationInput } from '@weeklane/domain';
import { useSession } from '../../context/SessionContext';

/** The mutation that would save a draft of Task detail. */
export type DraftMutation = Extract<
  MutationInput,
  { type: 'updateTask' | 'createChecklistItem' | 'updateChecklistItem' | 'createComment' | 'updateComment' }
>;

function findMissingRowError(data: Dataset, { type, args }: DraftMutation): DomainError | null {
  if (!data.boards.get(args.boardId)) {
    return new DomainError(404, 'board_not_found', `boardId=${args.boardId} does not exist`);
  }
  if (!data.tasks.get(args.taskId)) {
    return new DomainError(404, 'task_not_found', `taskId=${args.taskId} does not exist`);
  }
  if (type === 'updateChecklistItem' && !data.checklistItems.get(args.itemId)) {
    return new DomainError(404, 'item_not_found', `itemId=${args.itemId} does not exist`);
  }
  return null;
}

/**
 * Returns a function for a field that unmounts with a draft, which returns false if the draft's row still exists.
 * If a sync has removed the row, it records `draftMutation` as rejected, so that Unsent changes offers its text.
 */
export function useDraftRecovery(): (draftMutation: DraftMutation) => boolean {
  const { database } = useSession().engine;

  return (draftMutation) => {
    const error = findMissingRowError(database.data, draftMutation);
    // The toast of a rejection would replace the one with Undo, which restores the task with its drafts.
    const isLocalDeletion = database.statusStore
      .getState()
      .pendingEntries.some(
        ({ mutation }) => mutation.type === 'deleteTask' && mutation.args.taskId === draftMutation.args.taskId,
      );
    if (error && !isLocalDeletion) {
      database.addRejectedMutation(draftMutation, error);
    }
    return error !== null;
  };
}
