import { expect, test, vi } from 'vitest';
import { buildBoard, buildDataset, buildEvent, buildTask, MEMBER_ID, NOW, OWNER_ID } from '../../../test/builders';
import type { Dataset } from '../../sync/Dataset';
import { addDaysToDate, getMonthGridRange, getWeekRange } from '../../time/localDates';
import type { AgendaDay } from '../agendaItems';
import { filterAgendaByAssignee, listAgendaDays } from './agendaDays';

function listWeekDays(data: Dataset, date: string, timeZone = 'Europe/Berlin') {
  return listAgendaDays(data, { dateRange: getWeekRange(date), timeZone, now: NOW });
}

function listDatesWithItems(days: AgendaDay[]) {
  return days.filter((day) => day.items.length > 0).map((day) => day.date);
}

function listTitles(days: AgendaDay[]) {
  return days
    .flatMap((day) => day.items)
    .map((item) => (item.kind === 'deadline' ? item.deadline.task.title : item.occurrence.title));
}

test('a day lists all-day events first, then events and deadlines by time', () => {
  const data = buildDataset({
    events: [
      buildEvent({ title: 'Dentist' }),
      buildEvent({ title: 'Night train', start: '2027-01-11T23:00:00.000Z' }),
      buildEvent({ title: 'Birthday', allDay: true, start: '2027-01-12', end: '2027-01-12' }),
    ],
    tasks: [buildTask({ title: 'Send draft', dueAt: '2027-01-12T11:00:00.000Z' })],
  });

  expect(listTitles(listWeekDays(data, '2027-01-12'))).toEqual(['Birthday', 'Night train', 'Send draft', 'Dentist']);
});

test.each(['Europe/Berlin', 'Pacific/Auckland', 'America/Los_Angeles'])(
  'an all-day event keeps its date in %s',
  (timeZone) => {
    const data = buildDataset({ events: [buildEvent({ allDay: true, start: '2027-06-10', end: '2027-06-10' })] });

    expect(listDatesWithItems(listWeekDays(data, '2027-06-10', timeZone))).toEqual(['2027-06-10']);
  },
);

test.each([
  {
    times: '23:00 to 01:00',
    start: '2027-01-12T22:00:00.000Z',
    end: '2027-01-13T00:00:00.000Z',
    expected: ['2027-01-12', '2027-01-13'],
  },
  {
    times: '22:00 to 00:00',
    start: '2027-01-12T21:00:00.000Z',
    end: '2027-01-12T23:00:00.000Z',
    expected: ['2027-01-12'],
  },
  {
    times: '00:00 to 00:00',
    start: '2027-01-10T23:00:00.000Z',
    end: '2027-01-10T23:00:00.000Z',
    expected: ['2027-01-11'],
  },
])('an event from $times is on $expected', ({ start, end, expected }) => {
  const data = buildDataset({ events: [buildEvent({ start, end })] });

  expect(listDatesWithItems(listWeekDays(data, '2027-01-12'))).toEqual(expected);
});

test('an event of three days has its start time on the first and its end time on the last', () => {
  const data = buildDataset({
    events: [buildEvent({ start: '2027-01-12T17:00:00.000Z', end: '2027-01-14T09:00:00.000Z' })],
  });

  const items = listWeekDays(data, '2027-01-12').flatMap((day) => day.items);

  expect(items).toMatchObject([
    { span: { startMinute: 1080, endMinute: null, dayNumber: 1, dayCount: 3 } },
    { span: { startMinute: null, endMinute: null, dayNumber: 2, dayCount: 3 } },
    { span: { startMinute: null, endMinute: 600, dayNumber: 3, dayCount: 3 } },
  ]);
});

test('an event of several months is listed in a month in which it neither starts nor ends', () => {
  const data = buildDataset({ events: [buildEvent({ allDay: true, start: '2027-01-01', end: '2027-12-31' })] });

  expect(listDatesWithItems(listWeekDays(data, '2027-06-10'))).toHaveLength(7);
});

test.each([
  { weekDate: '2027-03-22', expected: ['2027-03-28'] },
  { weekDate: '2027-03-29', expected: [] },
])(
  'a task due at 23:59:30 on a Sunday of 23 hours is on $expected in the week of $weekDate',
  ({ weekDate, expected }) => {
    const data = buildDataset({ tasks: [buildTask({ dueAt: '2027-03-28T21:59:30.000Z' })] });

    expect(listDatesWithItems(listWeekDays(data, weekDate))).toEqual(expected);
  },
);

test('deadlines of an archived board are left out', () => {
  const data = buildDataset({
    boards: [buildBoard({ archived: true })],
    tasks: [buildTask({ dueAt: '2027-01-12T11:00:00.000Z' })],
  });

  expect(listTitles(listWeekDays(data, '2027-01-12'))).toEqual([]);
});

test('filterAgendaByAssignee keeps events and the deadlines of that assignee', () => {
  const dueAt = '2027-01-12T11:00:00.000Z';
  const data = buildDataset({
    events: [buildEvent({ title: 'Dentist' })],
    tasks: [
      buildTask({ title: 'Own', dueAt, assigneeId: OWNER_ID }),
      buildTask({ title: 'Other member', dueAt, assigneeId: MEMBER_ID }),
      buildTask({ title: 'Unassigned', dueAt }),
    ],
  });

  const days = filterAgendaByAssignee(listWeekDays(data, '2027-01-12'), OWNER_ID);

  expect(listTitles(days)).toEqual(['Own', 'Dentist']);
});

test('a month grid reads only the events of its 35 days and the day before out of 5,000 daily events', () => {
  const dates = Array.from({ length: 5000 }, (_, dayIndex) => addDaysToDate('2020-01-01', dayIndex));
  const data = buildDataset({ events: dates.map((date) => buildEvent({ allDay: true, start: date, end: date })) });
  const listBy = vi.spyOn(data.events, 'listBy');

  listAgendaDays(data, { dateRange: getMonthGridRange('2027-06-10'), timeZone: 'Europe/Berlin', now: NOW });

  const readEvents = listBy.mock.results.flatMap((result) => (result.type === 'return' ? result.value : []));
  // Each day overlaps two UTC dates.
  expect(readEvents).toHaveLength(70);
  expect(new Set(readEvents).size).toBe(36);
});
