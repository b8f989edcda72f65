import { deriveId } from '../common/deriveId';
import type { RowWrite, RuleContext } from '../sync/rules';
import { DAYS_PER_WEEK } from '../time/durations';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getDayOfMonth,
  getMonthRange,
  type LocalDate,
} from '../time/localDates';
import { toInstant, toLocalDate } from '../time/timeZones';
import { getInitialDueDateTime } from './dueDates';
import { assignTaskPosition, type TaskMove } from './taskPlacement';
import type { Task, TaskRecurrence } from './taskSchemas';
import { buildNewTask, buildTaskInsertWrites } from './taskWrites';

interface RecurringTask extends Task {
  recurrence: TaskRecurrence;
}

interface TaskSchedule {
  dueAt: string;
  recurrence: TaskRecurrence;
}

const PERIOD_DAYS = { daily: 1, weekly: DAYS_PER_WEEK };
const PERIOD_MONTHS = { monthly: 1, yearly: 12 };
const MAX_DAYS_PER_MONTH = 31;

/** Clamps to the last day of a shorter month. */
function setDayOfMonth(date: LocalDate, dayOfMonth: number): LocalDate {
  const { firstDate, lastDate } = getMonthRange(date);
  return addDaysToDate(firstDate, Math.min(dayOfMonth, getDayOfMonth(lastDate)) - 1);
}

function advanceByDays(dueDate: LocalDate, periodDays: number, earliestDate: LocalDate): LocalDate {
  const periodCount = Math.max(Math.ceil(countDaysBetween(dueDate, earliestDate) / periodDays), 1);
  return addDaysToDate(dueDate, periodCount * periodDays);
}

function advanceByMonths(
  dueDate: LocalDate,
  periodMonths: number,
  dayOfMonth: number,
  earliestDate: LocalDate,
): LocalDate {
  const missedPeriodCount = Math.floor(countDaysBetween(dueDate, earliestDate) / (periodMonths * MAX_DAYS_PER_MONTH));
  const nextDate = setDayOfMonth(addMonthsToDate(dueDate, Math.max(missedPeriodCount, 1) * periodMonths), dayOfMonth);
  return nextDate < earliestDate ? advanceByMonths(nextDate, periodMonths, dayOfMonth, earliestDate) : nextDate;
}

/** Skips the dates before the day of `completedAt`. Without `dueAt`, the period is counted from that day. */
export function getNextTaskSchedule(
  dueAt: string | null,
  recurrence: TaskRecurrence,
  completedAt: string,
): TaskSchedule {
  const { frequency, timeZone } = recurrence;
  const completionDate = toLocalDate(completedAt, timeZone);
  const due = getInitialDueDateTime(dueAt, completionDate, timeZone);
  if (frequency === 'daily' || frequency === 'weekly') {
    const date = advanceByDays(due.date, PERIOD_DAYS[frequency], completionDate);
    return { dueAt: toInstant({ ...due, date }, timeZone), recurrence };
  }
  // The stored day no longer applies once a member has moved the due date to another day.
  const storedDay = recurrence.dayOfMonth;
  const dayOfMonth = storedDay && setDayOfMonth(due.date, storedDay) === due.date ? storedDay : getDayOfMonth(due.date);
  const date = advanceByMonths(due.date, PERIOD_MONTHS[frequency], dayOfMonth, completionDate);
  return { dueAt: toInstant({ ...due, date }, timeZone), recurrence: { ...recurrence, dayOfMonth } };
}

/** True only for the first completion of a recurring task. */
export function shouldCreateNextTask(task: Task, move: TaskMove): task is RecurringTask {
  return move.status === 'done' && task.status !== 'done' && task.recurrence !== null && task.successorId === null;
}

export function getNextTaskPlacement(task: Task): TaskMove {
  return { boardId: task.boardId, taskId: deriveId(task.id, 'next'), status: 'todo' };
}

/** Inserts the task that follows `task`, with its checklist unchecked. */
export function buildNextTaskWrites(context: RuleContext, task: RecurringTask): RowWrite[] {
  const { data, writeTime } = context;
  const { boardId, title, description, priority, assigneeId, estimateMinutes, createdBy } = task;
  const copiedFields = { boardId, title, description, priority, assigneeId, estimateMinutes, createdBy };
  const placement = getNextTaskPlacement(task);
  const { taskId, status } = placement;
  const { position } = assignTaskPosition(data, placement);
  const schedule = getNextTaskSchedule(task.dueAt, task.recurrence, writeTime);
  const nextTask = buildNewTask(context, { ...copiedFields, ...schedule, id: taskId, status, position });
  const checklistWrites = data.checklistItems.listBy('taskId', task.id).map((item): RowWrite => ({
    operation: 'insert',
    collection: 'checklistItems',
    row: {
      id: deriveId(taskId, item.id),
      boardId,
      taskId,
      text: item.text,
      position: item.position,
      done: false,
      updatedAt: writeTime,
    },
  }));
  return [...buildTaskInsertWrites(context, nextTask), ...checklistWrites];
}
