import { buildBlockFields, deriveId, type InstantRange, type MutationInput, type Task } from '@weeklane/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import { formatCount } from '../../services/formatting/formatCount';
import { useData } from '../data/useData';
import { useMutate } from '../data/useMutate';

export interface BlockRequest {
  task: Task;
  slot: InstantRange;
}

/** The returned function creates one event for each request, and shows a toast whose Undo deletes them all. */
export function useAddBlocks(): (requests: BlockRequest[]) => void {
  const { createId } = useServices();
  const { userId } = useSession();
  const boards = useData((data) => data.boards.listAll());
  const mutate = useMutate();
  const showToast = useShowToast();
  // Event ids derive from `batchId`, so a second tap on a sheet that is closing creates no duplicate.
  const [batchId, setBatchId] = useState(createId);

  /** Returns the inverse mutations. An unassigned task is assigned to the user, or its block would be inactive. */
  function addBlock({ task, slot }: BlockRequest): MutationInput[] {
    const board = boards.find(({ id }) => id === task.boardId);
    const eventId = deriveId(batchId, slot.start);
    if (!board || !mutate({ type: 'createEvent', args: { eventId, ...buildBlockFields(task, board, slot) } })) {
      return [];
    }
    const inverseMutations: MutationInput[] = [{ type: 'deleteEvent', args: { eventId } }];
    const reference = { boardId: task.boardId, taskId: task.id };
    if (task.assigneeId === null && mutate({ type: 'updateTask', args: { ...reference, assigneeId: userId } })) {
      inverseMutations.push({ type: 'updateTask', args: { ...reference, assigneeId: null } });
    }
    return inverseMutations;
  }

  return (requests) => {
    const inverseMutations = requests.flatMap(addBlock);
    setBatchId(createId());
    const blockCount = inverseMutations.filter(({ type }) => type === 'deleteEvent').length;
    if (blockCount > 0) {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({
        message: `${formatCount(blockCount, 'block')} added to your calendar`,
        action: { label: 'Undo', onPress: () => inverseMutations.forEach((mutation) => mutate(mutation)) },
      });
    }
  };
}
