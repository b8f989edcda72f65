import { expect, test } from 'vitest';
import { buildEvent, buildTask } from '../../test/builders';
import type { CalendarEvent } from '../events/eventSchemas';
import type { Task } from '../tasks/taskSchemas';
import type { InstantRange } from '../time/timeZones';
import { DEFAULT_WORKING_HOURS } from '../users/workingHours';
import type { PlanningCalendar } from './freeTime/availability';
import { getPlanStatus, planWeek, type WeekPlan } from './planWeek';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';

function buildInstant(date: string, time: string): string {
  return `${date}T${time}:00.000Z`;
}

function buildRange(date: string, startTime: string, endTime: string): InstantRange {
  return { start: buildInstant(date, startTime), end: buildInstant(date, endTime) };
}

/** Plans in UTC on Tuesday at 08:00. */
function createPlan(tasks: Task[], events: CalendarEvent[] = [], calendar: Partial<PlanningCalendar> = {}): WeekPlan {
  const now = buildInstant(TUESDAY, '08:00');
  const defaults = { now, timeZone: 'UTC', workingHours: DEFAULT_WORKING_HOURS, excludedDates: [], events };
  return planWeek(tasks, events, { ...defaults, ...calendar });
}

function listSlots(plan: WeekPlan): InstantRange[] {
  return plan.suggestions.flatMap(({ slots }) => slots);
}

test('tasks are ordered by deadline and then by priority', () => {
  const dueAt = buildInstant(WEDNESDAY, '17:00');

  const plan = createPlan([
    buildTask({ title: 'Undated', estimateMinutes: 60, priority: 'urgent' }),
    buildTask({ title: 'Low', estimateMinutes: 60, priority: 'low', dueAt }),
    buildTask({ title: 'High', estimateMinutes: 60, priority: 'high', dueAt }),
    buildTask({ title: 'Earliest', estimateMinutes: 60, priority: 'low', dueAt: buildInstant(TUESDAY, '17:00') }),
  ]);

  expect(plan.suggestions.map(({ task }) => task.title)).toEqual(['Earliest', 'High', 'Low', 'Undated']);
});

test('a block starts at the next grid step and its length is rounded up', () => {
  const plan = createPlan([buildTask({ estimateMinutes: 20 })], [], { now: buildInstant(TUESDAY, '09:41') });

  expect(listSlots(plan)).toEqual([buildRange(TUESDAY, '09:45', '10:15')]);
});

test('a task skips a short interval to stay in one block', () => {
  const plan = createPlan([buildTask({ estimateMinutes: 120 })], [buildEvent(buildRange(TUESDAY, '10:00', '11:00'))]);

  expect(listSlots(plan)).toEqual([buildRange(TUESDAY, '11:00', '13:00')]);
});

test('a task that no interval before its deadline holds is split into the fewest blocks', () => {
  const task = buildTask({ estimateMinutes: 300, dueAt: buildInstant(TUESDAY, '17:00') });
  const events = [buildEvent(buildRange(TUESDAY, '09:15', '10:00')), buildEvent(buildRange(TUESDAY, '12:00', '13:00'))];

  const plan = createPlan([task], events);

  expect(listSlots(plan)).toEqual([buildRange(TUESDAY, '10:00', '11:00'), buildRange(TUESDAY, '13:00', '17:00')]);
});

test('an all-day event is listed and takes no time', () => {
  const plan = createPlan([], [buildEvent({ title: 'Print fair', allDay: true, start: TUESDAY, end: TUESDAY })]);

  expect(plan.days[0]).toMatchObject({ allDayTitles: ['Print fair'], eventMinutes: 0 });
});

test('an excluded date gets no block', () => {
  const plan = createPlan([buildTask({ estimateMinutes: 60 })], [], { excludedDates: [TUESDAY] });

  expect(listSlots(plan)).toEqual([buildRange(WEDNESDAY, '09:00', '10:00')]);
});

test('past and future blocks reduce the remaining estimate', () => {
  const task = buildTask({ estimateMinutes: 180 });
  const blocks = [MONDAY, TUESDAY].map((date) =>
    buildEvent({ taskId: task.id, ...buildRange(date, '09:00', '10:00') }),
  );

  const plan = createPlan([task], blocks);

  expect(listSlots(plan)).toEqual([buildRange(TUESDAY, '10:00', '11:00')]);
});

test('a risk states the missing minutes', () => {
  const plan = createPlan([buildTask({ estimateMinutes: 240, dueAt: buildInstant(TUESDAY, '12:00') })]);

  expect(plan.risks).toMatchObject([{ remainingMinutes: 240, missingMinutes: 60 }]);
});

test('blocked time after the deadline does not remove a risk', () => {
  const task = buildTask({ estimateMinutes: 240, dueAt: buildInstant(TUESDAY, '12:00') });

  const plan = createPlan([task], [buildEvent({ taskId: task.id, ...buildRange(TUESDAY, '11:00', '15:00') })]);

  expect(plan.risks).toMatchObject([{ remainingMinutes: 180, missingMinutes: 60 }]);
});

test('an overdue task is a risk and gets no block', () => {
  const plan = createPlan([buildTask({ estimateMinutes: 60, dueAt: buildInstant(MONDAY, '17:00') })]);

  expect(plan.risks).toMatchObject([{ missingMinutes: 60, slots: [] }]);
});

test('a task that is due after the planning range is deferred, not at risk', () => {
  const plan = createPlan([buildTask({ estimateMinutes: 3000, dueAt: buildInstant('2027-02-01', '17:00') })]);

  expect(plan).toMatchObject({ risks: [], deferredPlans: [{ missingMinutes: 600 }] });
});

test.each([
  { estimates: [], weekdays: [2], expectedStatus: 'noTasks' },
  { estimates: [null], weekdays: [2], expectedStatus: 'noEstimates' },
  { estimates: [480], weekdays: [2], expectedStatus: 'feasible' },
  { estimates: [481], weekdays: [2], expectedStatus: 'overCapacity' },
  { estimates: [60], weekdays: [], expectedStatus: 'noFreeTime' },
])(
  'the status is $expectedStatus for estimates=$estimates and weekdays=$weekdays',
  ({ estimates, weekdays, expectedStatus }) => {
    const tasks = estimates.map((estimateMinutes) => buildTask({ estimateMinutes }));

    const plan = createPlan(tasks, [], { workingHours: { ...DEFAULT_WORKING_HOURS, weekdays } });

    expect(getPlanStatus(plan)).toBe(expectedStatus);
  },
);
