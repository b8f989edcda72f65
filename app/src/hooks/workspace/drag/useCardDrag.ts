import { buildTaskMove, type BoardColumns, type TaskStatus } from '@weeklane/domain';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { COLUMN_INSET, type ColumnPager } from '../useColumnPager';
import { useMoveTask } from '../useMoveTask';
import { findCardIndex, type ColumnList, type Point } from './dragGeometry';
import { DragSession, type DragState } from './DragSession';

export interface DragControls {
  /** The pointer's offset from the lift point, written on the UI thread. */
  translation: SharedValue<Point>;
  /** The column whose gesture is active. Other columns ignore a second pointer. */
  gestureStatus: SharedValue<TaskStatus | null>;
  registerList: (status: TaskStatus, list: ColumnList) => void;
  /** `point` is relative to the list's viewport. Has no effect when no card is there. */
  liftCard: (status: TaskStatus, point: Point) => void;
  moveCard: (translation: Point) => void;
  releaseCard: (isDrop: boolean) => void;
}

export function useCardDrag(
  columns: BoardColumns,
  { status: currentStatus, width: pagerWidth, showStatus }: ColumnPager,
): { dragState: DragState | null; dragControls: DragControls } {
  const moveTask = useMoveTask();
  const [dragState, setDragState] = useState<DragState | null>(null);
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const gestureStatus = useSharedValue<TaskStatus | null>(null);
  const listsRef = useRef(new Map<TaskStatus, ColumnList>());
  const sessionRef = useRef<DragSession | null>(null);

  useEffect(() => () => sessionRef.current?.stopTimers(), []);

  const getList = useCallback((status: TaskStatus) => {
    const list = listsRef.current.get(status);
    if (!list) {
      throw new Error(`No list is registered for status=${status}`);
    }
    return list;
  }, []);

  const liftCard = useCallback(
    (status: TaskStatus, point: Point) => {
      const task = columns[status][findCardIndex(getList(status), point.y)];
      if (!task || status !== currentStatus) {
        return;
      }
      void impactAsync(ImpactFeedbackStyle.Medium);
      sessionRef.current = new DragSession({
        task,
        columns,
        startPoint: { x: COLUMN_INSET + point.x, y: point.y },
        pagerWidth,
        getList,
        onStateChange: setDragState,
        onPage: (nextStatus) => {
          void selectionAsync();
          showStatus(nextStatus);
        },
        onDrop: (target) => moveTask(buildTaskMove(columns, task, target)),
      });
    },
    [columns, currentStatus, pagerWidth, getList, showStatus, moveTask],
  );

  const dragControls = useMemo<DragControls>(
    () => ({
      translation,
      gestureStatus,
      liftCard,
      registerList: (status, list) => listsRef.current.set(status, list),
      moveCard: (point) => sessionRef.current?.moveCard(point),
      releaseCard: (isDrop) => {
        if (isDrop) {
          sessionRef.current?.dropCard();
        } else {
          sessionRef.current?.cancelDrag();
        }
        sessionRef.current = null;
      },
    }),
    [translation, gestureStatus, liftCard],
  );

  return { dragState, dragControls };
}
