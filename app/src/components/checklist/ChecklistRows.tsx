import { listChecklistItems, type ChecklistItem, type TaskReference } from '@weeklane/domain';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { LayoutAnimationConfig, type SharedValue } from 'react-native-reanimated';
import { useSession } from '../../context/SessionContext';
import { useChecklistActions } from '../../hooks/checklist/useChecklistActions';
import { useChecklistDrag, type ScrollRef } from '../../hooks/checklist/useChecklistDrag';
import { useData } from '../../hooks/data/useData';
import { ChecklistRow, type ChecklistRowProps } from './ChecklistRow';
import { DraggableRow } from './DraggableRow';

interface ChecklistRowsProps extends TaskReference {
  itemIds: string[];
  isReadOnly: boolean;
  scrollRef: ScrollRef;
  scrollY: SharedValue<number>;
  /** The parent must change this component's key, so that the new order and zero offsets appear in one frame. */
  onDragEnd: () => void;
}

interface StoredItemRowProps extends Omit<ChecklistRowProps, 'item'> {
  itemId: string;
  itemAtDragStart: ChecklistItem | undefined;
}

/** Selects its own item, so that a change to one item renders no other row. */
function StoredItemRow({ itemId, itemAtDragStart, ...rowProps }: StoredItemRowProps): ReactElement | null {
  const item = useData((data) => itemAtDragStart ?? data.checklistItems.get(itemId));
  return item ? <ChecklistRow {...rowProps} item={item} /> : null;
}

export const ChecklistRows = memo(function ChecklistRows(props: ChecklistRowsProps): ReactElement {
  const { boardId, taskId, isReadOnly, scrollRef, scrollY, onDragEnd } = props;
  const { data } = useSession().engine.database;
  // Shown for the whole drag, so that a remote change cannot move the rows under the pointer.
  const [itemsAtDragStart, setItemsAtDragStart] = useState<ChecklistItem[] | null>(null);
  const itemIds = itemsAtDragStart?.map((item) => item.id) ?? props.itemIds;
  const actions = useChecklistActions({ boardId, taskId }, itemIds);

  function handleLift(): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    Keyboard.dismiss();
    setItemsAtDragStart(listChecklistItems(data, taskId));
  }

  function handleDrop(sourceIndex: number, targetIndex: number): void {
    const itemId = itemIds[sourceIndex];
    if (itemId && targetIndex !== sourceIndex) {
      void impactAsync(ImpactFeedbackStyle.Light);
      actions.moveItem(itemId, targetIndex);
    }
    onDragEnd();
  }

  const drag = useChecklistDrag({
    itemIds,
    scrollRef,
    scrollY,
    isDragging: itemsAtDragStart !== null,
    onLift: handleLift,
    onDrop: handleDrop,
  });

  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View>
        {itemIds.map((itemId, index) => (
          <DraggableRow key={itemId} itemId={itemId} index={index} drag={drag}>
            <StoredItemRow
              itemId={itemId}
              itemAtDragStart={itemsAtDragStart?.[index]}
              index={index}
              itemCount={itemIds.length}
              actions={actions}
              dragGesture={drag.createGesture(index)}
              isReadOnly={isReadOnly}
            />
          </DraggableRow>
        ))}
      </View>
    </LayoutAnimationConfig>
  );
});
