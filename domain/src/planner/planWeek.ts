import { compareStrings } from '../common/text';
import type { CalendarEvent } from '../events/eventSchemas';
import { TASK_PRIORITIES, type Task } from '../tasks/taskSchemas';
import { toInstantRange, toLocalDate, type InstantRange } from '../time/timeZones';
import { allocateIntervals, removeAllocations } from './freeTime/allocateIntervals';
import {
  getPlanningRange,
  listDayAvailabilities,
  type DayAvailability,
  type PlanningCalendar,
} from './freeTime/availability';
import { limitToDeadline } from './freeTime/freeSlots';
import { roundUpToGrid, serializeInterval, sumIntervalMinutes, type Interval } from './freeTime/intervals';
import { countRemainingMinutes, isBlockAfterDeadline, listTaskBlocks } from './taskBlocks';

export interface TaskPlan {
  task: Task;
  /** The estimate less the task's existing blocks. */
  remainingMinutes: number;
  /** The part of `remainingMinutes` that `slots` does not cover. */
  missingMinutes: number;
  slots: InstantRange[];
}

/** A task whose `missingMinutes` do not fit before `dueAt`, which may have passed. */
export interface TaskRisk extends TaskPlan {
  dueAt: string;
}

export interface TaskBlock {
  task: Task;
  block: CalendarEvent;
}

export interface WeekPlan {
  days: DayAvailability[];
  /** Before any suggestion is added. */
  freeMinutes: number;
  remainingMinutes: number;
  estimatedTaskCount: number;
  suggestions: TaskPlan[];
  risks: TaskRisk[];
  /** Tasks that do not fit in the planning range, and are not due in it. */
  deferredPlans: TaskPlan[];
  unestimatedTasks: Task[];
  /** Latest first. */
  pastBlocks: TaskBlock[];
  blocksAfterDeadline: TaskBlock[];
}

export type PlanStatus = 'noTasks' | 'noEstimates' | 'fullyBlocked' | 'noFreeTime' | 'feasible' | 'overCapacity';

/** A null deadline sorts last. */
function compareDeadlines(left: string | null, right: string | null): number {
  return left === null || right === null ? Number(left === null) - Number(right === null) : compareStrings(left, right);
}

function compareUrgency(left: Task, right: Task): number {
  return (
    compareDeadlines(left.dueAt, right.dueAt) ||
    TASK_PRIORITIES.indexOf(right.priority) - TASK_PRIORITIES.indexOf(left.priority) ||
    compareStrings(left.id, right.id)
  );
}

/**
 * `sortedTasks` is in deadline order and each task takes time only before its own deadline. Every later task therefore
 * loses the same amount of usable time wherever a block is placed, so avoiding a split never puts one at risk.
 */
function planTasks(
  sortedTasks: readonly Task[],
  storedEvents: readonly CalendarEvent[],
  initialFreeIntervals: readonly Interval[],
  now: string,
): TaskPlan[] {
  const taskPlans: TaskPlan[] = [];
  let freeIntervals = initialFreeIntervals;
  for (const task of sortedTasks) {
    const remainingMinutes = countRemainingMinutes(task, listTaskBlocks(storedEvents, task.id), now);
    const allocations = allocateIntervals(limitToDeadline(freeIntervals, task.dueAt), roundUpToGrid(remainingMinutes));
    const missingMinutes = Math.max(0, remainingMinutes - sumIntervalMinutes(allocations));
    taskPlans.push({ task, remainingMinutes, missingMinutes, slots: allocations.map(serializeInterval) });
    freeIntervals = removeAllocations(freeIntervals, allocations);
  }
  return taskPlans;
}

/** From `now` to the end of the planning range. */
export function getPlanningWindow(now: string, timeZone: string): InstantRange {
  return { start: now, end: toInstantRange(getPlanningRange(toLocalDate(now, timeZone)), timeZone).end };
}

/**
 * Places the remaining estimates of `tasks` in the free working time of the next seven days.
 * `storedEvents` must hold every block of `tasks`, including those outside the planning range.
 */
export function planWeek(
  tasks: readonly Task[],
  storedEvents: readonly CalendarEvent[],
  calendar: PlanningCalendar,
): WeekPlan {
  const { now, timeZone } = calendar;
  const windowEnd = getPlanningWindow(now, timeZone).end;
  const days = listDayAvailabilities(calendar);
  const freeIntervals = days.flatMap((day) => day.freeIntervals);
  const sortedTasks = [...tasks].sort(compareUrgency);
  const estimatedTasks = sortedTasks.filter((task) => task.estimateMinutes !== null);
  const taskPlans = planTasks(estimatedTasks, storedEvents, freeIntervals, now);
  const incompletePlans = taskPlans.filter((taskPlan) => taskPlan.missingMinutes > 0);
  const taskBlocks = estimatedTasks.flatMap((task) =>
    listTaskBlocks(storedEvents, task.id).map((block) => ({ task, block })),
  );

  return {
    days,
    freeMinutes: sumIntervalMinutes(freeIntervals),
    remainingMinutes: taskPlans.reduce((total, taskPlan) => total + taskPlan.remainingMinutes, 0),
    estimatedTaskCount: estimatedTasks.length,
    suggestions: taskPlans.filter(({ slots }) => slots.length > 0),
    risks: incompletePlans.flatMap((taskPlan) => {
      const { dueAt } = taskPlan.task;
      return dueAt !== null && dueAt <= windowEnd ? [{ ...taskPlan, dueAt }] : [];
    }),
    deferredPlans: incompletePlans.filter(({ task }) => task.dueAt === null || task.dueAt > windowEnd),
    unestimatedTasks: sortedTasks.filter((task) => task.estimateMinutes === null),
    pastBlocks: taskBlocks
      .filter(({ block }) => block.end <= now)
      .sort((left, right) => compareStrings(right.block.start, left.block.start)),
    blocksAfterDeadline: taskBlocks.filter(({ task, block }) => isBlockAfterDeadline(block, task, now)),
  };
}

export function getPlanStatus(plan: WeekPlan): PlanStatus {
  if (plan.estimatedTaskCount === 0) {
    return plan.unestimatedTasks.length === 0 ? 'noTasks' : 'noEstimates';
  }
  if (plan.remainingMinutes === 0) {
    return 'fullyBlocked';
  }
  if (plan.freeMinutes === 0) {
    return 'noFreeTime';
  }
  return plan.risks.length + plan.deferredPlans.length === 0 ? 'feasible' : 'overCapacity';
}
