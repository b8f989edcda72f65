import { assert, describe, expect, test } from 'vitest';
import { buildDataset, createTestId, runMutation } from '../../../test/builders';
import { BERLIN, buildSeries, formatBerlinStart, listBerlinOccurrences } from '../../../test/seriesBuilders';
import type { CalendarEvent } from '../eventSchemas';
import type { EventFields } from '../form/eventForm';
import { isEventSeries } from '../recurrence/SeriesExpansion';
import { buildSeriesDeletion } from './seriesDeletion';
import { getSeriesPosition, type SeriesScope, type UndoableMutations } from './SeriesPosition';
import { buildSeriesUpdate, listUpdateScopes } from './seriesUpdate';

function createCalendar(rule: string, fields: Partial<CalendarEvent> = {}) {
  const initialSeries = buildSeries(rule, fields);
  const data = buildDataset({ events: [initialSeries] });

  function getPosition(date: string) {
    const series = data.events.get(initialSeries.id);
    assert(series && isEventSeries(series));
    return getSeriesPosition(series, date);
  }

  function applyChange({ mutations, undoMutations }: UndoableMutations) {
    mutations.forEach((mutation) => runMutation(data, mutation));
    return { undoChange: () => undoMutations.forEach((mutation) => runMutation(data, mutation)) };
  }

  return {
    getPosition,
    updateSeries: (date: string, scope: SeriesScope, changes: Partial<EventFields>) =>
      applyChange(buildSeriesUpdate(getPosition(date), changes, scope, createTestId())),
    deleteFromSeries: (date: string, scope: SeriesScope) => applyChange(buildSeriesDeletion(getPosition(date), scope)),
    listStarts: () => listBerlinOccurrences(data.events.listAll()).map(formatBerlinStart),
    listTitles: () => listBerlinOccurrences(data.events.listAll()).map(({ title }) => title),
  };
}

function buildTimes(instant: string) {
  const start = new Date(instant).toISOString();
  return { start, end: start, allDay: false };
}

describe('deleting', () => {
  test('this and following also removes a later edited occurrence', () => {
    const calendar = createCalendar('FREQ=DAILY;COUNT=5');
    calendar.updateSeries('2027-03-04', 'this', { title: 'Demo' });

    calendar.deleteFromSeries('2027-03-03', 'following');

    expect(calendar.listStarts()).toEqual(['03-01 09:00', '03-02 09:00']);
  });

  test.each<SeriesScope>(['this', 'following'])('with scope=%s can be undone', (scope) => {
    const calendar = createCalendar('FREQ=DAILY;COUNT=3');
    calendar.updateSeries('2027-03-02', 'this', { title: 'Demo' });

    calendar.deleteFromSeries('2027-03-02', scope).undoChange();

    expect(calendar.listTitles()).toEqual(['Standup', 'Demo', 'Standup']);
  });
});

describe('updating', () => {
  test.each<[SeriesScope, string[]]>([
    ['this', ['03-01 09:00', '03-02 11:00', '03-03 09:00']],
    ['following', ['03-01 09:00', '03-02 11:00', '03-03 11:00']],
    ['all', ['03-01 11:00', '03-02 11:00', '03-03 11:00']],
  ])('the time with scope=%s gives %j', (scope, expectedStarts) => {
    const calendar = createCalendar('FREQ=DAILY;COUNT=3');

    calendar.updateSeries('2027-03-02', scope, buildTimes('2027-03-02T11:00+01:00'));

    expect(calendar.listStarts()).toEqual(expectedStarts);
  });

  test.each<SeriesScope>(['this', 'following', 'all'])('with scope=%s can be undone', (scope) => {
    const calendar = createCalendar('FREQ=DAILY;COUNT=3');
    calendar.updateSeries('2027-03-02', 'this', buildTimes('2027-03-02T10:00+01:00'));

    calendar.updateSeries('2027-03-02', scope, buildTimes('2027-03-02T11:00+01:00')).undoChange();

    expect(calendar.listStarts()).toEqual(['03-01 09:00', '03-02 10:00', '03-03 09:00']);
  });

  test.each<[SeriesScope, string[]]>([
    ['following', ['03-01 09:00', '03-02 11:00', '03-04 11:00']],
    ['all', ['03-01 11:00', '03-02 11:00', '03-04 11:00']],
  ])('the time with scope=%s keeps a cancellation', (scope, expectedStarts) => {
    const calendar = createCalendar('FREQ=DAILY;UNTIL=20270304T080000Z');
    calendar.deleteFromSeries('2027-03-03', 'this');

    calendar.updateSeries('2027-03-02', scope, buildTimes('2027-03-02T11:00+01:00'));

    expect(calendar.listStarts()).toEqual(expectedStarts);
  });

  test('the title of all replaces the own title of the edited occurrence only', () => {
    const calendar = createCalendar('FREQ=DAILY;COUNT=3');
    calendar.updateSeries('2027-03-02', 'this', { title: 'Demo' });
    calendar.updateSeries('2027-03-03', 'this', { title: 'Review' });

    calendar.updateSeries('2027-03-02', 'all', { title: 'Sync' });

    expect(calendar.listTitles()).toEqual(['Sync', 'Sync', 'Review']);
  });

  test.each([
    ['FREQ=WEEKLY;BYDAY=MO;INTERVAL=2;COUNT=3', '2027-03-15', '2027-03-14', ['02-28', '03-14', '03-28']],
    ['FREQ=MONTHLY;BYDAY=1MO;COUNT=3', '2027-04-05', '2027-04-15', ['03-18', '04-15', '05-20']],
    ['FREQ=MONTHLY;COUNT=3', '2027-05-01', '2027-04-28', ['02-28', '03-28', '04-28']],
  ])('all of %s from %s to %s moves every occurrence', (rule, date, newDate, expectedStarts) => {
    const calendar = createCalendar(rule);

    calendar.updateSeries(date, 'all', { start: newDate, end: newDate, allDay: true });

    expect(calendar.listStarts()).toEqual(expectedStarts);
  });

  test('the rule of all starts the series at the first match of the new rule', () => {
    const calendar = createCalendar('FREQ=WEEKLY');
    const recurrence = { rule: 'FREQ=MONTHLY;BYMONTHDAY=12;COUNT=2', timeZone: BERLIN, extraStarts: [] };

    calendar.updateSeries('2027-04-12', 'all', { recurrence });

    expect(calendar.listStarts()).toEqual(['03-12 09:00', '04-12 09:00']);
  });

  test.each<[SeriesScope, string[]]>([
    ['following', ['03-01 09:00', '03-02 09:00']],
    ['all', ['03-02 09:00']],
  ])('to no recurrence with scope=%s leaves %j', (scope, expectedStarts) => {
    const calendar = createCalendar('FREQ=DAILY');

    calendar.updateSeries('2027-03-02', scope, { recurrence: null });

    expect(calendar.listStarts()).toEqual(expectedStarts);
  });
});

test.each<[string, string, Partial<EventFields>, SeriesScope[]]>([
  ['a later title', '2027-03-03', { title: 'Demo' }, ['this', 'following', 'all']],
  ['the first title', '2027-03-01', { title: 'Demo' }, ['this', 'all']],
  ['the rule', '2027-03-03', { recurrence: null }, ['following', 'all']],
  ['a day that the rule fixes', '2027-03-03', buildTimes('2027-03-04T09:00+01:00'), ['this']],
])('listUpdateScopes for a change of %s', (_description, date, changes, expectedScopes) => {
  const position = createCalendar('FREQ=WEEKLY;BYDAY=MO,WE').getPosition(date);

  expect(listUpdateScopes(position, changes)).toEqual(expectedScopes);
});
