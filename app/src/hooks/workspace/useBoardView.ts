import { buildBoardView, EMPTY_TASK_FILTER, type BoardView, type TaskFilter } from '@weeklane/domain';
import { useMemo, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';

export interface BoardViewState extends BoardView {
  filter: TaskFilter;
  setFilter: (filter: TaskFilter) => void;
  clearFilter: () => void;
  showOlderDone: () => void;
}

export function useBoardView(boardId: string): BoardViewState {
  const { userId } = useSession();
  const now = useNow();
  const tasks = useData((data) => data.tasks.listBy('boardId', boardId));
  const [filter, setFilter] = useState(EMPTY_TASK_FILTER);
  const [includesOlderDone, setIncludesOlderDone] = useState(false);
  const view = useMemo(
    () => buildBoardView(tasks, { filter, includesOlderDone, userId, now }),
    [tasks, filter, includesOlderDone, userId, now],
  );

  return {
    ...view,
    filter,
    setFilter,
    clearFilter: () => setFilter(EMPTY_TASK_FILTER),
    showOlderDone: () => setIncludesOlderDone(true),
  };
}
