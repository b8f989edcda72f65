import type { ChecklistItem } from '@weeklane/domain';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { LayoutAnimationConfig, type SharedValue } from 'react-native-reanimated';
import { useChecklistActions } from '../../hooks/checklist/useChecklistActions';
import { useChecklistDrag, type ScrollRef } from '../../hooks/checklist/useChecklistDrag';
import type { TaskSectionProps } from '../taskDetail/TaskSectionProps';
import { ChecklistRow } from './ChecklistRow';
import { DraggableRow } from './DraggableRow';

interface ChecklistRowsProps extends TaskSectionProps {
  items: ChecklistItem[];
  scrollRef: ScrollRef;
  scrollY: SharedValue<number>;
  /** The parent must change this component's key, so that the new order and zero offsets appear in one frame. */
  onDragEnd: () => void;
}

export function ChecklistRows({
  task,
  items,
  isReadOnly,
  scrollRef,
  scrollY,
  onDragEnd,
}: ChecklistRowsProps): ReactElement {
  // Shown for the whole drag, so that a remote change cannot move the rows under the pointer.
  const [itemsAtDragStart, setItemsAtDragStart] = useState<ChecklistItem[] | null>(null);
  const visibleItems = itemsAtDragStart ?? items;
  const actions = useChecklistActions(task, visibleItems);

  function handleLift(): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    Keyboard.dismiss();
    setItemsAtDragStart(items);
  }

  function handleDrop(sourceIndex: number, targetIndex: number): void {
    const item = visibleItems[sourceIndex];
    if (item && targetIndex !== sourceIndex) {
      void impactAsync(ImpactFeedbackStyle.Light);
      actions.moveItem(item, targetIndex);
    }
    onDragEnd();
  }

  const drag = useChecklistDrag({
    items: visibleItems,
    scrollRef,
    scrollY,
    isDragging: itemsAtDragStart !== null,
    onLift: handleLift,
    onDrop: handleDrop,
  });

  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View>
        {visibleItems.map((item, index) => (
          <DraggableRow key={item.id} itemId={item.id} index={index} drag={drag}>
            <ChecklistRow
              item={item}
              index={index}
              itemCount={visibleItems.length}
              actions={actions}
              dragGesture={drag.createGesture(index)}
              isReadOnly={isReadOnly}
            />
          </DraggableRow>
        ))}
      </View>
    </LayoutAnimationConfig>
  );
}
