import { expect, test } from 'vitest';
import { buildDataset, buildEvent, NOW } from '../../test/builders';
import { listAgendaDays } from './days/agendaDays';
import { listTimelineRows } from './timelineRows';

test.each([
  { now: '2027-01-12T13:59:00.000Z', expected: ['dayHeader', 'currentTime', 'item'] },
  { now: '2027-01-12T14:00:00.000Z', expected: ['dayHeader', 'item', 'currentTime'] },
  { now: '2027-01-12T23:00:00.000Z', expected: ['dayHeader', 'item'] },
])('at $now the rows of a day with one event are $expected', ({ now, expected }) => {
  const data = buildDataset({ events: [buildEvent({ start: '2027-01-12T14:00:00.000Z' })] });
  const days = listAgendaDays(data, {
    dateRange: { firstDate: '2027-01-12', lastDate: '2027-01-12' },
    timeZone: 'Europe/Berlin',
    now,
  });

  const rows = listTimelineRows(days, now, 'Europe/Berlin');

  expect(rows.map((row) => row.kind)).toEqual(expected);
});

test('an empty day is one row', () => {
  const rows = listTimelineRows([{ date: '2027-01-13', items: [] }], NOW, 'Europe/Berlin');

  expect(rows).toMatchObject([{ kind: 'dayHeader', isEmpty: true }]);
});
