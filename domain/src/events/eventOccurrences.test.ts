import { expect, test } from 'vitest';
import { BERLIN, buildSeries, formatBerlinStart, listBerlinOccurrences } from '../../test/seriesBuilders';
import { findEventOccurrence } from './eventOccurrences';
import type { CalendarEvent } from './eventSchemas';

function listStarts(series: CalendarEvent, firstDate?: string, lastDate?: string): string[] {
  return listBerlinOccurrences([series], firstDate, lastDate).map(formatBerlinStart);
}

test('a weekly 09:00 in New York follows both daylight saving changes when seen from Berlin', () => {
  const recurrence = { rule: 'FREQ=WEEKLY', timeZone: 'America/New_York', extraStarts: [] };
  const series = buildSeries(null, { start: '2027-03-08T14:00:00.000Z', recurrence });

  expect(listStarts(series, '2027-03-01', '2027-03-31')).toEqual([
    '03-08 15:00',
    '03-15 14:00',
    '03-22 14:00',
    '03-29 15:00',
  ]);
});

test.each([
  ['FREQ=DAILY;INTERVAL=20;COUNT=3', '2027-03-01', ['03-01', '03-21', '04-10']],
  ['FREQ=DAILY;UNTIL=20270302', '2027-03-01', ['03-01', '03-02']],
  ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR;COUNT=3', '2027-03-04', ['03-04', '03-05', '03-08']],
  ['FREQ=DAILY;INTERVAL=7;BYDAY=TU', '2027-03-01', ['03-01']],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=3', '2027-03-02', ['03-02', '03-07', '03-16']],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=3;WKST=SU', '2027-03-02', ['03-02', '03-14', '03-16']],
  ['FREQ=WEEKLY;BYDAY=FR;COUNT=2', '2027-03-01', ['03-01', '03-05']],
  ['FREQ=MONTHLY;COUNT=3', '2027-01-31', ['01-31', '03-31', '05-31']],
  ['FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=3', '2027-01-31', ['01-31', '02-28', '03-31']],
  ['FREQ=MONTHLY;BYDAY=2TU;COUNT=3', '2027-01-12', ['01-12', '02-09', '03-09']],
  ['FREQ=MONTHLY;BYDAY=5WE,5TH;COUNT=4', '2026-12-30', ['03-31', '04-29']],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3', '2027-01-29', ['01-29', '02-26', '03-31']],
  ['FREQ=MONTHLY;BYDAY=MO;BYSETPOS=6', '2027-03-01', ['03-01']],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', '2026-11-13', ['08-13']],
  ['FREQ=MONTHLY;COUNT=122', '2017-01-15', ['01-15', '02-15']],
  ['FREQ=YEARLY', '1961-06-10', ['06-10']],
  ['FREQ=YEARLY', '2024-02-29', []],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '2020-11-26', ['11-25']],
  ['FREQ=YEARLY;BYYEARDAY=100', '2020-04-09', ['04-10']],
  ['FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', '2020-05-11', ['05-17']],
])('%s from %s occurs in 2027 on %j', (rule, start, expectedStarts) => {
  expect(listStarts(buildSeries(rule, { start, allDay: true }))).toEqual(expectedStarts);
});

test('BYHOUR gives several occurrences a day', () => {
  expect(listStarts(buildSeries('FREQ=DAILY;BYHOUR=9,17;COUNT=3'))).toEqual([
    '03-01 09:00',
    '03-01 17:00',
    '03-02 09:00',
  ]);
});

test('an occurrence in a daylight saving gap moves forward by the gap', () => {
  const series = buildSeries('FREQ=DAILY;COUNT=3', { start: '2027-03-27T01:30:00.000Z' });

  expect(listStarts(series)).toEqual(['03-27 02:30', '03-28 03:30', '03-29 02:30']);
});

test('an occurrence that starts in the previous month overlaps the range', () => {
  const series = buildSeries('FREQ=YEARLY', { start: '2020-03-30', end: '2020-04-02', allDay: true });

  expect(listStarts(series, '2027-04-02', '2027-04-02')).toEqual(['03-30']);
});

test('an extra start adds an occurrence unless the rule already has it', () => {
  const extraStarts = ['2027-03-02T08:00:00.000Z', '2027-05-04T16:00:00.000Z'];
  const series = buildSeries(null, { recurrence: { rule: 'FREQ=DAILY;COUNT=2', timeZone: BERLIN, extraStarts } });

  expect(listStarts(series)).toEqual(['03-01 09:00', '03-02 09:00', '05-04 18:00']);
});

test('a cancelled occurrence still counts toward COUNT', () => {
  const series = buildSeries('FREQ=DAILY;COUNT=3', {
    exceptions: { '2027-03-02T08:00:00.000Z': { isCancelled: true } },
  });

  expect(listStarts(series)).toEqual(['03-01 09:00', '03-03 09:00']);
});

test('an occurrence that was moved to another month is listed only there', () => {
  const exceptions = { '2027-03-02': { start: '2027-07-05', end: '2027-07-05', allDay: true } };
  const series = buildSeries('FREQ=DAILY;COUNT=2', { exceptions });

  expect(listStarts(series, '2027-03-01', '2027-03-31')).toEqual(['03-01 09:00']);
  expect(listStarts(series, '2027-07-05', '2027-07-05')).toEqual(['07-05']);
});

test('findEventOccurrence defaults to the first occurrence that is not cancelled', () => {
  const series = buildSeries('FREQ=MONTHLY', { exceptions: { '2027-03-01': { isCancelled: true } } });

  expect(findEventOccurrence(series)?.start).toBe('2027-04-01T07:00:00.000Z');
});
