import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';
import { buildEvent, importCalendar, listStarts } from './calendarFiles';

const CUSTOM_START = 'DTSTART;TZID=Custom:20270308T090000';

const server = await startServerForFile();

/** UTC-5, and UTC-4 from the date of `daylightRule` to the first Sunday of November. */
function buildCustomZone(daylightRule = 'FREQ=YEARLY;BYMONTH=3;BYDAY=2SU', firstYear = 1601): string {
  return [
    ['BEGIN:VTIMEZONE', 'TZID:Custom'],
    ['BEGIN:STANDARD', `DTSTART:${firstYear}0101T020000`, 'TZOFFSETFROM:-0400', 'TZOFFSETTO:-0500'],
    ['RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU', 'END:STANDARD'],
    ['BEGIN:DAYLIGHT', `DTSTART:${firstYear}0101T010000`, 'TZOFFSETFROM:-0500', 'TZOFFSETTO:-0400'],
    [`RRULE:${daylightRule}`, 'END:DAYLIGHT', 'END:VTIMEZONE'],
  ]
    .flat()
    .join('\r\n');
}

test.each([
  { tzid: 'Europe/Berlin', expected: '2027-07-01T07:00:00.000Z' },
  { tzid: 'W. Europe Standard Time', expected: '2027-07-01T07:00:00.000Z' },
  { tzid: '/mozilla.org/20070129_1/America/New_York', expected: '2027-07-01T13:00:00.000Z' },
  { tzid: '(UTC+01:00) Amsterdam, Berlin, Bern', expected: '2027-07-01T07:00:00.000Z' },
  { tzid: '(UTC) Dublin, Edinburgh, Lisbon, London', expected: '2027-07-01T08:00:00.000Z' },
  { tzid: '(UTC-05:00) Eastern Time (US & Canada)', expected: '2027-07-01T13:00:00.000Z' },
  { tzid: 'GMT-0300', expected: '2027-07-01T12:00:00.000Z' },
  { tzid: 'UTC+05:30', expected: '2027-07-01T03:30:00.000Z' },
])('09:00 in $tzid is $expected', async ({ tzid, expected }) => {
  const user = await TestUser.signUp(server.url, 'Mira K.', 'Asia/Tokyo');

  await importCalendar(user, buildEvent(`DTSTART;TZID="${tzid}":20270701T090000`));

  expect(await listStarts(user)).toEqual([expected]);
});

test("a floating time is read in the account's zone", async () => {
  const user = await TestUser.signUp(server.url, 'Mira K.', 'Asia/Tokyo');

  await importCalendar(user, buildEvent('DTSTART:20270701T100000'));

  expect(await listStarts(user)).toEqual(['2027-07-01T01:00:00.000Z']);
});

test('a series follows the transitions of a zone that only its VTIMEZONE defines', async () => {
  const user = await TestUser.signUp(server.url, 'Mira K.', 'Asia/Tokyo');

  await importCalendar(user, buildEvent(CUSTOM_START, 'RRULE:FREQ=WEEKLY;COUNT=2'), buildCustomZone());

  expect(await listStarts(user)).toEqual(['2027-03-08T14:00:00.000Z', '2027-03-15T13:00:00.000Z']);
});

test('a time before the first observance has its TZOFFSETFROM', async () => {
  const user = await TestUser.signUp(server.url, 'Mira K.', 'Asia/Tokyo');

  await importCalendar(user, buildCustomZone(undefined, 2030), buildEvent(CUSTOM_START));

  expect(await listStarts(user)).toEqual(['2027-03-08T14:00:00.000Z']);
});

test('a series in a zone that equals no IANA zone is reported', async () => {
  const sections = [buildCustomZone('FREQ=YEARLY;BYMONTH=6;BYDAY=1WE'), buildEvent(CUSTOM_START, 'RRULE:FREQ=WEEKLY')];

  const { warnings } = await importCalendar(await TestUser.signUp(server.url), ...sections);

  expect(warnings).toEqual([
    'Used the closest known time zone for “Stand-up”. Check the times after the clocks change.',
  ]);
});

test.each([
  { kind: 'no VTIMEZONE', sections: [] },
  { kind: 'a VTIMEZONE that expands without bound', sections: [buildCustomZone('FREQ=SECONDLY')] },
])('an unknown TZID with $kind is reported', async ({ sections }) => {
  const { warnings } = await importCalendar(await TestUser.signUp(server.url), ...sections, buildEvent(CUSTOM_START));

  expect(warnings).toEqual(['Used your own time zone for “Stand-up”: the one in the file is unknown.']);
});
