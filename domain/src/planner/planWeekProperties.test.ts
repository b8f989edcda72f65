import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildEvent } from '../../test/builders';
import { twoHourScenarios, weekScenarios, type PlannerScenario } from '../../test/plannerScenarios';
import type { CalendarEvent } from '../events/eventSchemas';
import { addMinutesToInstant, countMinutesBetween } from '../time/durations';
import { parseMinuteOfDay } from '../time/localDates';
import type { InstantRange } from '../time/timeZones';
import { planWeek, type WeekPlan } from './planWeek';

const STEP_MINUTES = 15;

function createPlan(scenario: PlannerScenario): WeekPlan {
  return planWeek(scenario.tasks, scenario.events, scenario);
}

function listSuggestedBlocks(scenario: PlannerScenario): CalendarEvent[] {
  return createPlan(scenario).suggestions.flatMap(({ task, slots }) =>
    slots.map((slot) => buildEvent({ ...slot, taskId: task.id })),
  );
}

function assertEveryBlock(isValid: (block: CalendarEvent, scenario: PlannerScenario) => boolean): void {
  fc.assert(
    fc.property(weekScenarios, (scenario) => listSuggestedBlocks(scenario).every((block) => isValid(block, scenario))),
  );
}

function isOverlapping(left: InstantRange, right: InstantRange): boolean {
  return left.start < right.end && right.start < left.end;
}

function listSteps({ start, end }: InstantRange): InstantRange[] {
  return Array.from({ length: countMinutesBetween(start, end) / STEP_MINUTES }, (_, index) => ({
    start: addMinutesToInstant(start, index * STEP_MINUTES),
    end: addMinutesToInstant(start, (index + 1) * STEP_MINUTES),
  }));
}

function isWorkingStep({ start }: InstantRange, { workingHours, timeZone }: PlannerScenario): boolean {
  const minuteOfDay = parseMinuteOfDay(new Date(start).toLocaleTimeString('en-GB', { timeZone }));
  return (
    workingHours.weekdays.includes(Number(formatInTimeZone(start, timeZone, 'i'))) &&
    minuteOfDay >= workingHours.startMinute &&
    minuteOfDay + STEP_MINUTES <= workingHours.endMinute
  );
}

/** Tries every assignment of one free step to each of `deadlines`. */
function canAssignSteps([deadline, ...otherDeadlines]: string[], freeSteps: InstantRange[]): boolean {
  if (deadline === undefined) {
    return true;
  }
  return freeSteps.some(
    (step) =>
      step.end <= deadline &&
      canAssignSteps(
        otherDeadlines,
        freeSteps.filter((otherStep) => otherStep !== step),
      ),
  );
}

function hasFeasibleSchedule({ now, tasks, events }: PlannerScenario): boolean {
  const steps = listSteps({ start: now, end: addMinutesToInstant(now, 120) });
  const freeSteps = steps.filter((step) => !events.some((event) => isOverlapping(step, event)));
  const stepDeadlines = tasks.flatMap(({ dueAt, estimateMinutes }) =>
    dueAt === null ? [] : Array.from({ length: Math.ceil((estimateMinutes ?? 0) / STEP_MINUTES) }, () => dueAt),
  );
  return canAssignSteps(stepDeadlines, freeSteps);
}

test('blocks never overlap each other', () => {
  fc.assert(
    fc.property(weekScenarios, (scenario) => {
      const blocks = listSuggestedBlocks(scenario);
      return blocks.every((block) => blocks.every((other) => other === block || !isOverlapping(block, other)));
    }),
  );
});

test('blocks never overlap an event', () => {
  assertEveryBlock((block, { events }) => !events.some((event) => isOverlapping(block, event)));
});

test('blocks stay inside working hours across daylight-saving transitions', () => {
  assertEveryBlock((block, scenario) => listSteps(block).every((step) => isWorkingStep(step, scenario)));
});

test('blocks end by the deadline', () => {
  assertEveryBlock((block, { tasks }) =>
    tasks.some(({ id, dueAt }) => id === block.taskId && (dueAt === null || block.end <= dueAt)),
  );
});

test('blocks never start in the past', () => {
  assertEveryBlock((block, { now }) => block.start >= now);
});

test('blocks lie on the 15-minute grid', () => {
  assertEveryBlock(({ start, end }) => [start, end].every((instant) => /:(00|15|30|45):00\.000Z$/.test(instant)));
});

test('planning again after adding every block suggests nothing', () => {
  fc.assert(
    fc.property(weekScenarios, (scenario) => {
      const events = [...scenario.events, ...listSuggestedBlocks(scenario)];

      expect(createPlan({ ...scenario, events }).suggestions).toEqual([]);
    }),
  );
});

test('no task is at risk exactly when a brute-force search finds a schedule', () => {
  fc.assert(
    fc.property(twoHourScenarios, (scenario) => {
      expect(createPlan(scenario).risks.length === 0).toBe(hasFeasibleSchedule(scenario));
    }),
    { numRuns: 1000 },
  );
});
