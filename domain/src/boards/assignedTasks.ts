import { concatArrays } from '../common/concatArrays';
import { DependencyCache } from '../common/DependencyCache';
import { LruCache } from '../common/LruCache';
import { memoizeByReference } from '../common/memoizeByReference';
import { compareStrings } from '../common/text';
import type { Dataset } from '../sync/Dataset';
import { isOpenTaskOfUser } from '../tasks/taskQueries';
import { TASK_PRIORITIES, type Task } from '../tasks/taskSchemas';
import { getWeekRange } from '../time/localDates';
import { toInstantRange, toLocalDate } from '../time/timeZones';
import { listActiveBoards } from './boardSummaries';

const DUE_PERIODS = ['overdue', 'today', 'thisWeek', 'later', 'noDate'] as const;
export type DuePeriod = (typeof DUE_PERIODS)[number];

export interface DuePeriodGroup {
  period: DuePeriod;
  tasks: Task[];
}

interface AssignedTaskCounts {
  openCount: number;
  /** Due later today. */
  todayCount: number;
  overdueCount: number;
}

/** The exclusive end of each bounded period, as an ISO instant. */
type PeriodEnds = Record<'overdue' | 'today' | 'thisWeek', string>;

const MAX_CACHED_ASSIGNEES = 8;

const selectorCache = new LruCache<(data: Dataset) => Task[]>(MAX_CACHED_ASSIGNEES);
const boardCountCache = new DependencyCache<AssignedTaskCounts>();

/** After a task changes, the selector filters only that task's board again. */
function createAssignedTaskSelector(assigneeId: string): (data: Dataset) => Task[] {
  const resultCache = new DependencyCache<Task[]>();
  const filterBoardTasks = memoizeByReference((tasks: readonly Task[]) =>
    tasks.filter((task) => isOpenTaskOfUser(task, assigneeId)),
  );
  return (data) =>
    resultCache.getValue(data, [data.tasks.getRevision(), data.boards.getRevision()], () =>
      concatArrays(listActiveBoards(data).map((board) => filterBoardTasks(data.tasks.listBy('boardId', board.id)))),
    );
}

/** Lists the open tasks of `assigneeId` on all active boards, unordered. The result is shared and must not be mutated. */
export function listAssignedTasks(data: Dataset, assigneeId: string): Task[] {
  const selectAssignedTasks = selectorCache.getValue(assigneeId, () => createAssignedTaskSelector(assigneeId));
  return selectAssignedTasks(data);
}

function getPeriodEnds(now: string, timeZone: string): PeriodEnds {
  const today = toLocalDate(now, timeZone);
  return {
    overdue: now,
    today: toInstantRange({ firstDate: today, lastDate: today }, timeZone).end,
    thisWeek: toInstantRange(getWeekRange(today), timeZone).end,
  };
}

function getDuePeriod({ dueAt }: Task, periodEnds: PeriodEnds): DuePeriod {
  if (dueAt === null) {
    return 'noDate';
  }
  if (dueAt < periodEnds.overdue) {
    return 'overdue';
  }
  if (dueAt < periodEnds.today) {
    return 'today';
  }
  return dueAt < periodEnds.thisWeek ? 'thisWeek' : 'later';
}

function compareByUrgency(left: Task, right: Task): number {
  return (
    compareStrings(left.dueAt ?? '', right.dueAt ?? '') ||
    TASK_PRIORITIES.indexOf(right.priority) - TASK_PRIORITIES.indexOf(left.priority) ||
    compareStrings(left.boardId, right.boardId) ||
    left.position - right.position ||
    compareStrings(left.id, right.id)
  );
}

function countBoardTasks(tasks: readonly Task[], assigneeId: string, periodEnds: PeriodEnds): AssignedTaskCounts {
  const periods = tasks
    .filter((task) => isOpenTaskOfUser(task, assigneeId))
    .map((task) => getDuePeriod(task, periodEnds));
  return {
    openCount: periods.length,
    todayCount: periods.filter((period) => period === 'today').length,
    overdueCount: periods.filter((period) => period === 'overdue').length,
  };
}

/** Counts the tasks that `listAssignedTasks` returns. After a task changes, only its board is counted again. */
export function countAssignedTasks(
  data: Dataset,
  assigneeId: string,
  now: string,
  timeZone: string,
): AssignedTaskCounts {
  const periodEnds = getPeriodEnds(now, timeZone);
  const dependencies = [assigneeId, now, timeZone];
  const totals = { openCount: 0, todayCount: 0, overdueCount: 0 };
  for (const board of listActiveBoards(data)) {
    const tasks = data.tasks.listBy('boardId', board.id);
    const counts = boardCountCache.getValue(tasks, dependencies, () => countBoardTasks(tasks, assigneeId, periodEnds));
    totals.openCount += counts.openCount;
    totals.todayCount += counts.todayCount;
    totals.overdueCount += counts.overdueCount;
  }
  return totals;
}

/** Omits empty groups. Each group is sorted by `dueAt`, then by descending priority. A week ends on Sunday. */
export function groupTasksByDuePeriod(openTasks: readonly Task[], now: string, timeZone: string): DuePeriodGroup[] {
  const periodEnds = getPeriodEnds(now, timeZone);
  return DUE_PERIODS.map((period) => ({
    period,
    tasks: openTasks.filter((task) => getDuePeriod(task, periodEnds) === period).sort(compareByUrgency),
  })).filter(({ tasks }) => tasks.length > 0);
}
