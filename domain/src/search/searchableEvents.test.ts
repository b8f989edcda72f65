import { expect, test } from 'vitest';
import { buildEvent, createTestId, NOW } from '../../test/builders';
import type { CalendarEvent } from '../events/eventSchemas';
import { findNearestOccurrence, listSearchableEvents } from './searchableEvents';

const TIME_ZONE = 'Europe/Berlin';

/** The series starts on Thursday 3 December 2026. NOW is Tuesday 12 January 2027. */
function buildSeries(rule: string, fields: Partial<CalendarEvent> = {}): CalendarEvent {
  const times = { start: '2026-12-03T08:00:00.000Z', end: '2026-12-03T08:30:00.000Z' };
  return buildEvent({
    title: 'Stand-up',
    ...times,
    recurrence: { rule, timeZone: TIME_ZONE, extraStarts: [] },
    ...fields,
  });
}

test.each([
  { rule: 'FREQ=DAILY', expected: '2027-01-13T08:00:00.000Z' },
  { rule: 'FREQ=WEEKLY', expected: '2027-01-14T08:00:00.000Z' },
  { rule: 'FREQ=YEARLY;INTERVAL=4', expected: '2030-12-03T08:00:00.000Z' },
])('the nearest occurrence of rule=$rule is the next one, at $expected', ({ rule, expected }) => {
  expect(findNearestOccurrence(buildSeries(rule), NOW, TIME_ZONE).originalStart).toBe(expected);
});

test('the nearest occurrence is not a cancelled one', () => {
  const series = buildSeries('FREQ=WEEKLY', { exceptions: { '2027-01-14': { isCancelled: true } } });

  expect(findNearestOccurrence(series, NOW, TIME_ZONE).originalStart).toBe('2027-01-21T08:00:00.000Z');
});

test('the nearest occurrence of an ended series is its last one', () => {
  const series = buildSeries('FREQ=WEEKLY;COUNT=3');

  expect(findNearestOccurrence(series, NOW, TIME_ZONE).originalStart).toBe('2026-12-17T08:00:00.000Z');
});

test('a single event has no originalStart', () => {
  expect(findNearestOccurrence(buildEvent(), NOW, TIME_ZONE).originalStart).toBeNull();
});

test('an occurrence with its own notes is searchable beside its series', () => {
  const series = buildSeries('FREQ=WEEKLY', { exceptions: { '2026-12-10': { notes: 'Budget' } } });

  expect(listSearchableEvents([series])).toMatchObject([
    { notes: null },
    { notes: 'Budget', originalStart: '2026-12-10T08:00:00.000Z' },
  ]);
});

test('an occurrence with the text of its series is not searchable separately', () => {
  const series = buildSeries('FREQ=WEEKLY', { exceptions: { '2026-12-10': { title: 'Stand-up', color: 'pink' } } });

  expect(listSearchableEvents([series])).toEqual([series]);
});

test('a time block without notes is not searchable', () => {
  expect(listSearchableEvents([buildEvent({ taskId: createTestId() })])).toEqual([]);
});

test('a time block with notes is searchable', () => {
  const block = buildEvent({ taskId: createTestId(), notes: 'Bring the samples' });

  expect(listSearchableEvents([block])).toEqual([block]);
});
