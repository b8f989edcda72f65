import type { ChecklistItem, Task } from '@weeklane/domain';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useMutate } from '../data/useMutate';

export interface ChecklistActions {
  toggleItem: (item: ChecklistItem) => void;
  /** `targetIndex` is the item's index after the move. */
  moveItem: (item: ChecklistItem, targetIndex: number) => void;
  /** Shows a toast with Undo. */
  deleteItem: (item: ChecklistItem) => void;
}

/** `items` must be in the order in which they are shown. */
export function useChecklistActions(task: Task, items: ChecklistItem[]): ChecklistActions {
  const { createId } = useServices();
  const mutate = useMutate();
  const showToast = useShowToast();
  const reference = { boardId: task.boardId, taskId: task.id };

  function getNeighborIds(item: ChecklistItem, index: number): { previousItemId?: string; nextItemId?: string } {
    const siblings = items.filter((sibling) => sibling.id !== item.id);
    return { previousItemId: siblings[index - 1]?.id, nextItemId: siblings[index]?.id };
  }

  function toggleItem(item: ChecklistItem): void {
    void selectionAsync();
    mutate({ type: 'updateChecklistItem', args: { ...reference, itemId: item.id, done: !item.done } });
  }

  function moveItem(item: ChecklistItem, targetIndex: number): void {
    const args = { ...reference, itemId: item.id, ...getNeighborIds(item, targetIndex) };
    if (mutate({ type: 'reorderChecklistItem', args })) {
      AccessibilityInfo.announceForAccessibility(`Moved to position ${targetIndex + 1} of ${items.length}`);
    }
  }

  /** The copy gets a new id, because the server never accepts a deleted id again. */
  function recreateItem(item: ChecklistItem): void {
    const neighborIds = getNeighborIds(item, items.indexOf(item));
    mutate({
      type: 'createChecklistItem',
      args: { ...reference, ...neighborIds, itemId: createId(), text: item.text, done: item.done },
    });
  }

  function deleteItem(item: ChecklistItem): void {
    if (mutate({ type: 'deleteChecklistItem', args: { ...reference, itemId: item.id } })) {
      showToast({ message: 'Item deleted', action: { label: 'Undo', onPress: () => recreateItem(item) } });
    }
  }

  return { toggleItem, moveItem, deleteItem };
}
