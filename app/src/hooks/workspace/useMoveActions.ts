import { buildTaskMove, findAdjacentStatus, type BoardColumns, type Task } from '@weeklane/domain';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, type AccessibilityActionInfo } from 'react-native';
import { STATUS_LABELS } from '../../config/taskLabels';
import { useMoveTask } from './useMoveTask';

export type MoveActionHandler = (task: Task, actionName: string) => void;

const UPWARD_ACTIONS = [
  { name: 'up', label: 'Move up' },
  { name: 'top', label: 'Move to top' },
];
const DOWNWARD_ACTIONS = [
  { name: 'down', label: 'Move down' },
  { name: 'bottom', label: 'Move to bottom' },
];

function listAdjacentStatuses({ status }: Task): Task['status'][] {
  return [findAdjacentStatus(status, 'next'), findAdjacentStatus(status, 'previous')].filter(
    (adjacentStatus) => adjacentStatus !== undefined,
  );
}

/** The screen-reader equivalents of a drag. An action that changes the column is named after the target status. */
export function listMoveActions(task: Task, index: number, taskCount: number): AccessibilityActionInfo[] {
  return [
    ...listAdjacentStatuses(task).map((status) => ({ name: status, label: `Move to ${STATUS_LABELS[status]}` })),
    ...(index > 0 ? UPWARD_ACTIONS : []),
    ...(index < taskCount - 1 ? DOWNWARD_ACTIONS : []),
  ];
}

/** Returns a handler for `listMoveActions`. It is stable, so that a change to `columns` re-renders no card. */
export function useMoveActions(columns: BoardColumns): MoveActionHandler {
  const moveTask = useMoveTask();
  const columnsRef = useRef(columns);
  useLayoutEffect(() => {
    columnsRef.current = columns;
  }, [columns]);

  return useCallback(
    (task, actionName) => {
      const status = listAdjacentStatuses(task).find((adjacentStatus) => adjacentStatus === actionName);
      if (status) {
        if (moveTask({ boardId: task.boardId, taskId: task.id, status })) {
          AccessibilityInfo.announceForAccessibility(`Moved to ${STATUS_LABELS[status]}`);
        }
        return;
      }

      const tasks = columnsRef.current[task.status];
      const currentIndex = tasks.findIndex(({ id }) => id === task.id);
      const index = { up: currentIndex - 1, down: currentIndex + 1, top: 0, bottom: tasks.length - 1 }[actionName];
      if (index !== undefined && moveTask(buildTaskMove(columnsRef.current, task, { status: task.status, index }))) {
        AccessibilityInfo.announceForAccessibility(`Moved to position ${index + 1} of ${tasks.length}`);
      }
    },
    [moveTask],
  );
}
