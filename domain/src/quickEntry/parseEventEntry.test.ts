import { expect, test } from 'vitest';
import { ENTRY_CONTEXT } from '../../test/entryContext';
import { parseEventEntry } from './parseEventEntry';

test.each([
  ['today', '2027-01-12'],
  ['tomorrow', '2027-01-13'],
  ['tmrw', '2027-01-13'],
  ['day after tomorrow', '2027-01-14'],
  ['the day after tomorrow', '2027-01-14'],
  ['tue', '2027-01-12'],
  ['fri', '2027-01-15'],
  ['sat', '2027-01-16'],
  ['on Monday', '2027-01-18'],
  ['this Thursday', '2027-01-14'],
  ['next Friday', '2027-01-22'],
  ['Friday next week', '2027-01-22'],
  ['next week', '2027-01-18'],
  ['this weekend', '2027-01-16'],
  ['in 3 days', '2027-01-15'],
  ['in two weeks', '2027-01-26'],
  ['by the end of the month', '2027-01-31'],
  ['3 March', '2027-03-03'],
  ['March 3rd', '2027-03-03'],
  ['March 25', '2027-03-25'],
  ['on the 3rd of March', '2027-03-03'],
  ['Wed 3 March', '2027-03-03'],
  ['on Wednesday, March 3', '2027-03-03'],
  ['20 Dec', '2027-12-20'],
  ['5 Jan', '2028-01-05'],
  ['29 Feb', '2028-02-29'],
  ['5 Jan 2027', '2027-01-05'],
  ['2027-02-03', '2027-02-03'],
  ['on 3/4', '2027-04-03'],
  ['3/4/2027', '2027-04-03'],
])('"%s" is the date %s', (phrase, date) => {
  const entry = parseEventEntry(`Dentist ${phrase}`, ENTRY_CONTEXT);

  expect(entry).toMatchObject({ title: 'Dentist', date, minuteOfDay: undefined, duration: undefined });
});

test.each([
  ['3pm', 15, 0],
  ['3 PM', 15, 0],
  ['3 p.m.', 15, 0],
  ['at 3:30pm', 15, 30],
  ['3.30pm', 15, 30],
  ['@ 3pm', 15, 0],
  ['@3pm', 15, 0],
  ['15:45', 15, 45],
  ['9:30', 9, 30],
  ['3:30', 15, 30],
  ['06:30', 6, 30],
  ['at 3', 15, 0],
  ['at 7', 19, 0],
  ['at 9', 9, 0],
  ['at 12', 12, 0],
  ['at noon', 12, 0],
  ['12am', 0, 0],
])('"%s" is the time %i h %i min', (phrase, hour, minute) => {
  const entry = parseEventEntry(`Dentist ${phrase}`, ENTRY_CONTEXT);

  expect(entry).toMatchObject({ title: 'Dentist', date: undefined, minuteOfDay: hour * 60 + minute });
});

test.each([
  ['Dentist tomorrow 3pm', '2027-01-13', 15],
  ['Dentist 3pm tomorrow', '2027-01-13', 15],
  ['Dentist at 3 tomorrow', '2027-01-13', 15],
  ['Dentist noon tomorrow', '2027-01-13', 12],
  ['tomorrow 3pm Dentist', '2027-01-13', 15],
  ['Tomorrow Dentist at 3pm', '2027-01-13', 15],
  ['Dentist, Friday, 3pm.', '2027-01-15', 15],
  ['Dentist - fri at 3', '2027-01-15', 15],
  ['fri 3pm Dentist', '2027-01-15', 15],
  ['Dentist 3 March 15:00', '2027-03-03', 15],
  ['Dentist March 3 10am', '2027-03-03', 10],
  ['Dentist 2027-02-03 14:00', '2027-02-03', 14],
  ['Dentist tomorrow morning', '2027-01-13', 9],
  ['Dentist tomorrow morning at 6', '2027-01-13', 6],
  ['Dentist Friday evening at 8', '2027-01-15', 20],
  ['Dentist this afternoon', '2027-01-12', 14],
  ['Dentist tonight', '2027-01-12', 20],
  ['Dentist tonight at 9', '2027-01-12', 21],
  ['Dentist Friday at midnight', '2027-01-16', 0],
  ['Dentist tonight at 1am', '2027-01-13', 1],
  ['Dentist tue 9am', '2027-01-19', 9],
  ['Dentist today 9am', '2027-01-12', 9],
  ['Dentist in 2 hours', '2027-01-12', 12],
])('"%s" starts on %s at hour %i', (text, date, hour) => {
  const entry = parseEventEntry(text, ENTRY_CONTEXT);

  expect(entry).toMatchObject({ title: 'Dentist', date, minuteOfDay: hour * 60, duration: undefined });
});

test.each([
  ['3-4pm', 15, 60],
  ['3pm–4:30pm', 15, 90],
  ['from 2 to 4pm', 14, 120],
  ['between 2 and 4pm', 14, 120],
  ['11-1pm', 11, 120],
  ['14:00-15:15', 14, 75],
  ['9:00-5:00', 9, 480],
  ['10pm-1am', 22, 180],
  ['22:00-01:00', 22, 180],
  ['3pm for 45 min', 15, 45],
  ['3pm 45min', 15, 45],
  ['at 3 for 2 hours', 15, 120],
  ['for 1.5h at 3pm', 15, 90],
  ['3pm for 1h 30m', 15, 90],
  ['3pm for half an hour', 15, 30],
])('"%s" starts at hour %i and lasts %i minutes', (phrase, hour, duration) => {
  const entry = parseEventEntry(`Workshop ${phrase}`, ENTRY_CONTEXT);

  expect(entry).toMatchObject({ title: 'Workshop', minuteOfDay: hour * 60, duration });
});

test('"all day" is a duration', () => {
  const entry = parseEventEntry('Offsite fri all day', ENTRY_CONTEXT);

  expect(entry).toMatchObject({ title: 'Offsite', date: '2027-01-15', duration: 'allDay' });
});

test.each([
  ['Lunch Friday with Sam', 'Lunch with Sam'],
  ['Lunch at Nando’s tomorrow at 1', 'Lunch at Nando’s'],
  ['Call May tomorrow', 'Call May'],
  ['Call May 3pm', 'Call May'],
  ['Call May 3 pm', 'Call May'],
  ['1:1 with Jon fri 10am', '1:1 with Jon'],
  ['Review March figures on Monday', 'Review March figures'],
  ['Sunday roast sun 1pm', 'Sunday roast'],
  ['Sprint 12 tomorrow 9am', 'Sprint 12'],
])('"%s" has the title "%s"', (text, title) => {
  expect(parseEventEntry(text, ENTRY_CONTEXT).title).toBe(title);
});

test('a numeric date has the month first when isDayBeforeMonth is false', () => {
  expect(parseEventEntry('Dentist on 3/4', { ...ENTRY_CONTEXT, isDayBeforeMonth: false }).date).toBe('2027-03-04');
});

test('a text that is only a date stays the title', () => {
  expect(parseEventEntry('Tomorrow', ENTRY_CONTEXT)).toEqual({ title: 'Tomorrow', spans: [] });
});

test('ignored phrases stay in the title', () => {
  const entry = parseEventEntry('Dentist tomorrow 3pm', { ...ENTRY_CONTEXT, ignoredPhrases: ['tomorrow', '3pm'] });

  expect(entry).toEqual({ title: 'Dentist tomorrow 3pm', spans: [] });
});

test('a date after an ignored phrase is parsed', () => {
  const entry = parseEventEntry('Watch Friday tomorrow', { ...ENTRY_CONTEXT, ignoredPhrases: ['Friday'] });

  expect(entry).toMatchObject({ title: 'Watch Friday', date: '2027-01-13' });
});
