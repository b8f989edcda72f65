import { assert, expect, test } from 'vitest';
import { buildSeries } from '../../../test/seriesBuilders';
import type { EventFields } from '../form/eventForm';
import { isEventSeries } from '../recurrence/SeriesExpansion';
import { countLostExceptions } from './countLostExceptions';
import { getSeriesPosition, type SeriesScope } from './SeriesPosition';

const EXCEPTIONS = {
  '2027-03-08': { title: 'Demo' },
  '2027-03-22': { isCancelled: true },
  '2027-03-29': { isCancelled: false },
};
const CHANGES = {
  title: { title: 'Review' },
  time: { start: '2027-03-15T10:00:00.000Z', end: '2027-03-15T11:00:00.000Z', allDay: false },
  day: { start: '2027-03-16T08:00:00.000Z', end: '2027-03-16T09:00:00.000Z', allDay: false },
} satisfies Record<string, Partial<EventFields>>;

test.each<[keyof typeof CHANGES, SeriesScope, number]>([
  ['day', 'all', 2],
  ['day', 'following', 1],
  ['day', 'this', 0],
  ['time', 'all', 0],
  ['title', 'all', 0],
])('changing the %s of a weekly series with scope=%s loses %i exceptions', (changeName, scope, expectedCount) => {
  const series = buildSeries('FREQ=WEEKLY', { exceptions: EXCEPTIONS });
  assert(isEventSeries(series));

  const lostCount = countLostExceptions(getSeriesPosition(series, '2027-03-15'), CHANGES[changeName], scope);

  expect(lostCount).toBe(expectedCount);
});
