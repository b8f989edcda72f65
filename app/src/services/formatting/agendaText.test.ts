import { expect, test } from 'vitest';
import { formatEventTimes } from './agendaText';
import { DateFormatter } from './DateFormatter';

const formatter = new DateFormatter({
  timeZone: 'UTC',
  today: '2027-01-12',
  uses24HourClock: true,
  isDayBeforeMonth: true,
});

test.each([
  {
    times: { allDay: true, start: '2027-01-12', end: '2027-01-12' },
    expected: { label: 'Tuesday 12 January', detail: 'All day' },
  },
  {
    times: { allDay: true, start: '2027-01-12', end: '2027-01-14' },
    expected: { label: 'Tuesday 12 January', detail: 'All day, until Thursday 14 January' },
  },
  {
    times: { allDay: false, start: '2027-01-12T15:00:00.000Z', end: '2027-01-12T16:00:00.000Z' },
    expected: { label: 'Tuesday 12 January', detail: '15:00 – 16:00' },
  },
  {
    times: { allDay: false, start: '2027-01-12T22:00:00.000Z', end: '2027-01-13T10:00:00.000Z' },
    expected: { label: 'Tuesday 12 January, 22:00', detail: 'Until Wednesday 13 January, 10:00' },
  },
])('formatEventTimes formats $times.start to $times.end', ({ times, expected }) => {
  expect(formatEventTimes(times, 'UTC', formatter)).toEqual(expected);
});
