import type { ChecklistItem, TaskReference } from '@weeklane/domain';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useMutate } from '../data/useMutate';

export interface ChecklistActions {
  toggleItem: (item: ChecklistItem) => void;
  /** `targetIndex` is the item's index after the move. */
  moveItem: (itemId: string, targetIndex: number) => void;
  /** Shows a toast with Undo. */
  deleteItem: (item: ChecklistItem) => void;
}

/** `itemIds` must be in the order in which they are shown. */
export function useChecklistActions(reference: TaskReference, itemIds: string[]): ChecklistActions {
  const { createId } = useServices();
  const mutate = useMutate();
  const showToast = useShowToast();

  function getNeighborIds(itemId: string, index: number): { previousItemId?: string; nextItemId?: string } {
    const siblingIds = itemIds.filter((siblingId) => siblingId !== itemId);
    return { previousItemId: siblingIds[index - 1], nextItemId: siblingIds[index] };
  }

  function toggleItem(item: ChecklistItem): void {
    void selectionAsync();
    mutate({ type: 'updateChecklistItem', args: { ...reference, itemId: item.id, done: !item.done } });
  }

  function moveItem(itemId: string, targetIndex: number): void {
    const args = { ...reference, itemId, ...getNeighborIds(itemId, targetIndex) };
    if (mutate({ type: 'reorderChecklistItem', args })) {
      AccessibilityInfo.announceForAccessibility(`Moved to position ${targetIndex + 1} of ${itemIds.length}`);
    }
  }

  /** The copy gets a new id, because the server never accepts a deleted id again. */
  function recreateItem(item: ChecklistItem): void {
    const neighborIds = getNeighborIds(item.id, itemIds.indexOf(item.id));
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
