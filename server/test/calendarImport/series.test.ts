import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';
import { buildEvent, importCalendar, listOccurrences, listStarts } from './calendarFiles';

const TWO_DAY_RULE = 'RRULE:FREQ=DAILY;COUNT=2';
const SECOND_RECURRENCE_ID = 'RECURRENCE-ID:20270302T090000Z';

const server = await startServerForFile();

async function importStarts(...events: string[]): Promise<string[]> {
  const user = await TestUser.signUp(server.url);
  await importCalendar(user, ...events);
  return listStarts(user);
}

test.each(['FREQ=DAILY;COUNT=2;', 'freq=daily;count=2', 'FREQ=WEEKLY;BYDAY=MO, TU;UNTIL=20270302T090000Z'])(
  'the rule %s is expanded',
  async (rule) => {
    const starts = await importStarts(buildEvent(`RRULE:${rule}`));

    expect(starts).toEqual(['2027-03-01T09:00:00.000Z', '2027-03-02T09:00:00.000Z']);
  },
);

test.each(['20270302', '20270301T230000Z', '20270302T080000Z', '20270302T235959Z', '20270303T045959Z'])(
  'an all-day series with UNTIL=%s ends on 2027-03-02',
  async (until) => {
    const starts = await importStarts(buildEvent('DTSTART;VALUE=DATE:20270301', `RRULE:FREQ=DAILY;UNTIL=${until}`));

    expect(starts).toEqual(['2027-03-01', '2027-03-02']);
  },
);

test.each(['EXDATE:20270302T090000Z', 'EXDATE;TZID=Europe/Berlin:20270302T100000', 'EXDATE;VALUE=DATE:20270302'])(
  '%s removes its occurrence',
  async (line) => {
    expect(await importStarts(buildEvent(TWO_DAY_RULE, line))).toEqual(['2027-03-01T09:00:00.000Z']);
  },
);

test('an RDATE adds an occurrence', async () => {
  const starts = await importStarts(buildEvent('RDATE:20270410T150000Z'));

  expect(starts).toEqual(['2027-03-01T09:00:00.000Z', '2027-04-10T15:00:00.000Z']);
});

test('an RDATE with a PERIOD has its own end', async () => {
  const user = await TestUser.signUp(server.url);

  await importCalendar(user, buildEvent('RDATE;VALUE=PERIOD:20270410T150000Z/PT2H'));

  expect((await listOccurrences(user))[1]?.end).toBe('2027-04-10T17:00:00.000Z');
});

test.each([SECOND_RECURRENCE_ID, 'RECURRENCE-ID;TZID=Asia/Tokyo:20270302T180000', 'RECURRENCE-ID:20270302T000000Z'])(
  'an override with %s moves its occurrence',
  async (line) => {
    const starts = await importStarts(buildEvent(line, 'DTSTART:20270405T110000Z'), buildEvent(TWO_DAY_RULE));

    expect(starts).toEqual(['2027-03-01T09:00:00.000Z', '2027-04-05T11:00:00.000Z']);
  },
);

test('a RECURRENCE-ID at local midnight moves an all-day occurrence', async () => {
  const starts = await importStarts(
    buildEvent('DTSTART;VALUE=DATE:20270301', TWO_DAY_RULE),
    buildEvent('DTSTART;VALUE=DATE:20270305', 'RECURRENCE-ID;TZID=Tokyo Standard Time:20270302T000000'),
  );

  expect(starts).toEqual(['2027-03-01', '2027-03-05']);
});

test('a cancelled override removes its occurrence', async () => {
  const starts = await importStarts(buildEvent(TWO_DAY_RULE), buildEvent(SECOND_RECURRENCE_ID, 'STATUS:CANCELLED'));

  expect(starts).toEqual(['2027-03-01T09:00:00.000Z']);
});

test('an override is dropped when a later version of its series excludes it', async () => {
  const master = buildEvent(TWO_DAY_RULE, 'EXDATE:20270302T090000Z', 'SEQUENCE:2');

  const starts = await importStarts(master, buildEvent(SECOND_RECURRENCE_ID, 'SEQUENCE:1'));

  expect(starts).toEqual(['2027-03-01T09:00:00.000Z']);
});

test('an override that matches no occurrence of its series is added', async () => {
  const starts = await importStarts(buildEvent(), buildEvent(SECOND_RECURRENCE_ID, 'DTSTART:20270601T090000Z'));

  expect(starts).toEqual(['2027-03-01T09:00:00.000Z', '2027-06-01T09:00:00.000Z']);
});

test('each override without its series is imported', async () => {
  const starts = await importStarts(
    buildEvent('RECURRENCE-ID:20270301T090000Z'),
    buildEvent(SECOND_RECURRENCE_ID, 'DTSTART:20270302T100000Z'),
  );

  expect(starts).toEqual(['2027-03-01T09:00:00.000Z', '2027-03-02T10:00:00.000Z']);
});

test('an override without a SUMMARY has the texts of its series', async () => {
  const user = await TestUser.signUp(server.url);
  const override = buildEvent(SECOND_RECURRENCE_ID, 'SUMMARY:', 'DTSTART:20270302T100000Z');

  await importCalendar(user, buildEvent(TWO_DAY_RULE, 'LOCATION:Room 4'), override);

  expect((await listOccurrences(user))[1]).toMatchObject({ title: 'Stand-up', notes: 'Location: Room 4' });
});

test.each([
  { rule: 'FREQ=SECONDLY', reason: 'events can’t repeat by the hour, minute or second' },
  { rule: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', reason: 'Weeklane can’t follow the repeat pattern' },
  { rule: 'FREQ=DAILY;COUNT=999999999', reason: 'Weeklane can’t follow the repeat pattern' },
])('the rule $rule is rejected', async ({ rule, reason }) => {
  const result = await importCalendar(await TestUser.signUp(server.url), buildEvent(`RRULE:${rule}`));

  expect(result).toEqual({ importedCount: 0, warnings: [`Left out “Stand-up”: ${reason}.`] });
});
