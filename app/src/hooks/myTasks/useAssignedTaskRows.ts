import {
  groupTasksByDuePeriod,
  listAssignedTasks,
  type DuePeriod,
  type DuePeriodGroup,
  type Task,
} from '@weeklane/domain';
import { useMemo } from 'react';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';
import { useCompletionDelay } from './useCompletionDelay';

export type AssignedTaskRow =
  { kind: 'header'; key: string; period: DuePeriod; taskCount: number } | { kind: 'task'; key: string; task: Task };

function listGroupRows({ period, tasks }: DuePeriodGroup): AssignedTaskRow[] {
  return [
    { kind: 'header', key: period, period, taskCount: tasks.length },
    ...tasks.map((task): AssignedTaskRow => ({ kind: 'task', key: task.id, task })),
  ];
}

export function useAssignedTaskRows(assigneeId: string): { rows: AssignedTaskRow[]; taskCount: number } {
  const now = useNow();
  const { timeZone } = useAccountTime();
  const tasks = useCompletionDelay(useData((data) => listAssignedTasks(data, assigneeId)));
  const rows = useMemo(
    () => groupTasksByDuePeriod(tasks, now, timeZone).flatMap(listGroupRows),
    [tasks, now, timeZone],
  );
  return { rows, taskCount: tasks.length };
}
