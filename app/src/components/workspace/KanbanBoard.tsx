import { TASK_STATUSES, type Board, type Task, type TaskStatus } from '@weeklane/domain';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useCardDrag } from '../../hooks/workspace/drag/useCardDrag';
import { useBoardView } from '../../hooks/workspace/useBoardView';
import { COLUMN_GAP, COLUMN_INSET, useColumnPager } from '../../hooks/workspace/useColumnPager';
import { useMoveActions } from '../../hooks/workspace/useMoveActions';
import { BoardToolbar } from './BoardToolbar';
import { BottomSpacer } from './BottomSpacer';
import { DraggedCard } from './cards/DraggedCard';
import { CardList } from './columns/CardList';
import { Column } from './columns/Column';
import { ColumnFooter } from './columns/ColumnFooter';
import { PagingIndicator } from './columns/PagingIndicator';
import { TaskComposer } from './columns/TaskComposer';

/** A board opens at its first column, beside the edge of the second. */
const INITIALLY_VISIBLE_STATUSES = TASK_STATUSES.slice(0, 2);
const NO_TASKS: Task[] = [];

export function KanbanBoard({ board }: { board: Board }): ReactElement {
  const view = useBoardView(board.id);
  const pager = useColumnPager();
  const { dragState, dragControls } = useCardDrag(view.columns, pager);
  const handleMoveAction = useMoveActions(view.columns);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [columnHeaderHeight, setColumnHeaderHeight] = useState(0);
  const [composerStatus, setComposerStatus] = useState<TaskStatus | null>(null);
  // React can discard the deferred render. FlashList tolerates that here, because the affected lists are still empty.
  const isOpening = useDeferredValue(false, true) && pager.status === TASK_STATUSES[0];
  const isComposing = composerStatus !== null;
  const columns = dragState?.columns ?? view.columns;

  if (isComposing && (composerStatus !== pager.status || board.archived)) {
    setComposerStatus(null);
  }

  function openComposer(status: TaskStatus): void {
    if (status !== pager.status) {
      pager.showStatus(status);
    }
    setComposerStatus(status);
  }

  function renderColumn(status: TaskStatus): ReactElement {
    const tasks = columns[status];
    const areCardsDeferred = isOpening && !INITIALLY_VISIBLE_STATUSES.includes(status);
    const hasComposer = status === composerStatus;
    const onAddTask = board.archived || hasComposer ? undefined : () => openComposer(status);
    return (
      <Column
        key={status}
        status={status}
        taskCount={tasks.length}
        width={pager.columnWidth}
        onAddTask={onAddTask}
        onCloseComposer={hasComposer ? () => setComposerStatus(null) : undefined}
        onHeaderHeightChange={setColumnHeaderHeight}
      >
        <CardList
          status={status}
          tasks={areCardsDeferred ? NO_TASKS : tasks}
          isReadOnly={board.archived}
          hasComposer={hasComposer}
          dragState={dragState}
          dragControls={dragControls}
          onMoveAction={handleMoveAction}
          footer={
            !hasComposer && (
              <ColumnFooter status={status} isEmpty={tasks.length === 0} view={view} onAddTask={onAddTask} />
            )
          }
        />
        {hasComposer && (
          <TaskComposer boardId={board.id} status={status} filter={view.filter} onClearFilter={view.clearFilter} />
        )}
      </Column>
    );
  }

  return (
    <>
      {!(isComposing && isKeyboardVisible) && <BoardToolbar board={board} view={{ ...view, columns }} pager={pager} />}
      <View style={styles.pager}>
        <ScrollView
          {...pager.scrollViewProps}
          testID="column-pager"
          horizontal
          decelerationRate="fast"
          disableIntervalMomentum
          scrollEnabled={dragState === null}
          scrollEventThrottle={16}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.columns}
        >
          {TASK_STATUSES.map(renderColumn)}
        </ScrollView>
        <PagingIndicator edge="previous" isActive={dragState?.pagingEdge === 'previous'} />
        <PagingIndicator edge="next" isActive={dragState?.pagingEdge === 'next'} />
        {dragState && (
          <DraggedCard dragState={dragState} translation={dragControls.translation} listTop={columnHeaderHeight} />
        )}
      </View>
      <BottomSpacer avoidsKeyboard={isComposing} />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: COLUMN_INSET },
});
