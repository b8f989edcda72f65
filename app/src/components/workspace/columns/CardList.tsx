import type { ListRenderItemInfo } from '@shopify/flash-list';
import { isTaskOverdue, type Task, type TaskStatus } from '@weeklane/domain';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useNow } from '../../../context/TimeContext';
import type { DragState } from '../../../hooks/workspace/drag/DragSession';
import type { DragControls } from '../../../hooks/workspace/drag/useCardDrag';
import { useColumnList } from '../../../hooks/workspace/drag/useColumnList';
import { useDragGesture } from '../../../hooks/workspace/drag/useDragGesture';
import { listMoveActions, type MoveActionHandler } from '../../../hooks/workspace/useMoveActions';
import { useNewTaskScroll } from '../../../hooks/workspace/useNewTaskScroll';
import { useStableArray } from '../../../hooks/workspace/useStableArray';
import { VirtualList } from '../../lists/VirtualList';
import { CardCell } from '../cards/CardCell';
import { DropPlaceholder } from '../cards/DropPlaceholder';
import { TaskCard } from '../cards/TaskCard';

interface CardListProps {
  status: TaskStatus;
  tasks: Task[];
  isReadOnly: boolean;
  hasComposer: boolean;
  dragState: DragState | null;
  dragControls: DragControls;
  onMoveAction: MoveActionHandler;
  footer: ReactNode;
}

export function CardList(props: CardListProps): ReactElement {
  const { status, isReadOnly, hasComposer, dragState, dragControls, onMoveAction, footer } = props;
  // The board builds a new array for every column, and an unchanged one must not render its cells again.
  const tasks = useStableArray(props.tasks);
  const now = useNow();
  const gesture = useDragGesture(status, dragControls, !isReadOnly);
  const { listRef, setContentHeight } = useColumnList(status, tasks, dragControls);
  const { scrollToNewTasks, stopFollowing } = useNewTaskScroll(listRef, status, tasks.length, hasComposer);
  const draggedTaskId = dragState?.task.id;
  const placeholderHeight = dragState?.cardHeight;

  // Depends on `tasks`, because FlashList does not call an unchanged renderItem when only an item's index changes.
  const renderCard = useCallback(
    ({ item: task, index }: ListRenderItemInfo<Task>) =>
      task.id === draggedTaskId ? (
        <DropPlaceholder height={placeholderHeight} />
      ) : (
        <TaskCard
          task={task}
          isOverdue={isTaskOverdue(task, now)}
          moveActions={isReadOnly ? [] : listMoveActions(task, index, tasks.length)}
          onMoveAction={onMoveAction}
        />
      ),
    [tasks, draggedTaskId, placeholderHeight, now, isReadOnly, onMoveAction],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View style={styles.viewport} onLayout={scrollToNewTasks}>
        <VirtualList
          ref={listRef}
          data={tasks}
          keyExtractor={(task) => task.id}
          renderItem={renderCard}
          CellRendererComponent={CardCell}
          ListFooterComponent={<>{footer}</>}
          isAnimated
          scrollEnabled={dragState === null}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={stopFollowing}
          onContentSizeChange={(_, height) => {
            setContentHeight(height);
            scrollToNewTasks();
          }}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
