import fc from 'fast-check';
import {
  addMinutesToInstant,
  MINUTES_PER_DAY,
  TASK_PRIORITIES,
  type CalendarEvent,
  type PlanningCalendar,
  type Task,
} from '../src';
import { buildEvent, buildTask } from './builders';

export interface PlannerScenario extends PlanningCalendar {
  tasks: Task[];
  events: CalendarEvent[];
}

interface ScenarioLimits {
  /** Deadlines and event starts are at most this long after `now`. */
  spanMinutes: number;
  maxDurationMinutes: number;
  maxRowCount: number;
}

/** Each `date` is two or three days before a daylight-saving transition, except in Asia/Kathmandu (UTC+05:45). */
const TRANSITION_WEEKS = [
  { timeZone: 'Europe/Berlin', date: '2027-03-25' },
  { timeZone: 'Europe/Berlin', date: '2027-10-28' },
  { timeZone: 'America/New_York', date: '2027-03-11' },
  { timeZone: 'America/New_York', date: '2027-11-04' },
  { timeZone: 'America/Santiago', date: '2027-04-01' },
  { timeZone: 'America/Santiago', date: '2027-09-02' },
  { timeZone: 'Australia/Lord_Howe', date: '2027-04-01' },
  { timeZone: 'Asia/Kathmandu', date: '2027-01-12' },
];

function generateRows(now: string, limits: ScenarioLimits): fc.Arbitrary<Pick<PlannerScenario, 'tasks' | 'events'>> {
  const instants = fc.nat(limits.spanMinutes).map((minuteCount) => addMinutesToInstant(now, minuteCount));
  const durations = fc.integer({ min: 1, max: limits.maxDurationMinutes });
  const tasks = fc
    .record({ estimateMinutes: durations, dueAt: fc.option(instants), priority: fc.constantFrom(...TASK_PRIORITIES) })
    .map(buildTask);
  const events = fc
    .tuple(instants, durations)
    .map(([start, minuteCount]) => buildEvent({ start, end: addMinutesToInstant(start, minuteCount) }));
  const length = { maxLength: limits.maxRowCount };
  return fc.record({ tasks: fc.array(tasks, { ...length, minLength: 1 }), events: fc.array(events, length) });
}

const workingHours = fc
  .tuple(fc.subarray([1, 2, 3, 4, 5]), fc.nat(MINUTES_PER_DAY / 2), fc.integer({ min: 1, max: MINUTES_PER_DAY }))
  .map(([weekdays, startMinute, lengthMinutes]) => ({
    // Transitions fall on weekends.
    weekdays: [...weekdays, 6, 7],
    startMinute,
    endMinute: Math.min(startMinute + lengthMinutes, MINUTES_PER_DAY),
  }));

export const weekScenarios: fc.Arbitrary<PlannerScenario> = fc
  .record({ week: fc.constantFrom(...TRANSITION_WEEKS), minuteCount: fc.nat(2 * MINUTES_PER_DAY), workingHours })
  .chain(({ week: { date, timeZone }, minuteCount, ...calendar }) => {
    const now = addMinutesToInstant(date, minuteCount);
    const limits = { spanMinutes: 8 * MINUTES_PER_DAY, maxDurationMinutes: 900, maxRowCount: 10 };
    return generateRows(now, limits).map((rows) => ({ ...calendar, ...rows, now, timeZone, excludedDates: [] }));
  });

/** The only working time is the two hours from `now`, which is few enough grid steps for an exhaustive search. */
const TWO_HOUR_CALENDAR = {
  now: '2027-01-12T09:00:00.000Z',
  timeZone: 'UTC',
  workingHours: { weekdays: [2], startMinute: 540, endMinute: 660 },
  excludedDates: [],
};

export const twoHourScenarios: fc.Arbitrary<PlannerScenario> = generateRows(TWO_HOUR_CALENDAR.now, {
  spanMinutes: 150,
  maxDurationMinutes: 45,
  maxRowCount: 4,
}).map((rows) => ({ ...TWO_HOUR_CALENDAR, ...rows }));
