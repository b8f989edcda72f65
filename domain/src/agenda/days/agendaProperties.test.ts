import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildDataset, buildEvent, NOW } from '../../../test/builders';
import { listEventOccurrences } from '../../events/eventOccurrences';
import { getEventDateRange } from '../../events/eventTimes';
import { addMinutesToInstant } from '../../time/durations';
import { getDatePart, isDateInRange } from '../../time/localDates';
import { listAgendaDays } from './agendaDays';

/** The range spans the end of a month and a daylight saving change in Berlin. */
const DATE_RANGE = { firstDate: '2027-03-28', lastDate: '2027-04-01' };
const SURROUNDING_RANGE = { start: '2027-03-01T00:00:00.000Z', end: '2027-05-01T00:00:00.000Z' };

const timeZones = fc.constantFrom('Pacific/Kiritimati', 'Europe/Berlin', 'Asia/Kathmandu', 'Etc/GMT+12');
const events = fc
  .record({
    startHour: fc.integer({ min: 0, max: 240 }),
    hourCount: fc.constantFrom(0, 1, 6, 24, 60),
    allDay: fc.boolean(),
    seriesTimeZone: fc.option(timeZones, { freq: 2 }),
  })
  .map(({ startHour, hourCount, allDay, seriesTimeZone }) => {
    const start = addMinutesToInstant('2027-03-25T00:00:00.000Z', startHour * 60);
    const end = addMinutesToInstant(start, hourCount * 60);
    return buildEvent({
      ...(allDay ? { start: getDatePart(start), end: getDatePart(end) } : { start, end }),
      allDay,
      recurrence: seriesTimeZone && { rule: 'FREQ=DAILY', timeZone: seriesTimeZone, extraStarts: [] },
    });
  });

test('in any pair of time zones, a day lists exactly the occurrences that overlap it', () => {
  const property = fc.property(fc.array(events, { minLength: 10 }), timeZones, (storedEvents, timeZone) => {
    const occurrences = listEventOccurrences(storedEvents, SURROUNDING_RANGE, timeZone);

    const days = listAgendaDays(buildDataset({ events: storedEvents }), { dateRange: DATE_RANGE, timeZone, now: NOW });

    for (const { date, items } of days) {
      const expected = occurrences.filter((occurrence) => isDateInRange(date, getEventDateRange(occurrence, timeZone)));
      expect(items.map(({ key }) => key).sort()).toEqual(expected.map(({ key }) => key).sort());
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
