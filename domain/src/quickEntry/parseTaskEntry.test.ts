import { afterEach, describe, expect, test, vi } from 'vitest';
import { ENTRY_CONTEXT } from '../../test/entryContext';
import { parseTaskEntry } from './parseTaskEntry';

test.each(['Send draft fri @jon !high', '!high @jon Send draft fri', 'Send @jon draft !high by Friday'])(
  '"%s" sets the due date, the assignee and the priority',
  (text) => {
    expect(parseTaskEntry(text, ENTRY_CONTEXT)).toMatchObject({
      title: 'Send draft',
      dueAt: { value: '2027-01-15T16:00:00.000Z' },
      assignee: { value: { displayName: 'Jon O.' } },
      priority: { value: 'high' },
    });
  },
);

test.each([
  ['tomorrow', '2027-01-13T16:00:00.000Z'],
  ['due tomorrow 9am', '2027-01-13T08:00:00.000Z'],
  ['by 11am', '2027-01-12T10:00:00.000Z'],
  ['by 9am', '2027-01-13T08:00:00.000Z'],
  ['by midnight', '2027-01-12T23:00:00.000Z'],
  ['in 30 min', '2027-01-12T09:30:00.000Z'],
])('"%s" is due at %s', (phrase, dueAt) => {
  const entry = parseTaskEntry(`Send draft ${phrase}`, ENTRY_CONTEXT);

  expect(entry).toMatchObject({ title: 'Send draft', dueAt: { value: dueAt } });
});

test.each([
  ['today', '2027-01-12T22:59:00.000Z'],
  ['today 3pm', '2027-01-12T14:00:00.000Z'],
])('after the default due time, "%s" is due at %s', (phrase, dueAt) => {
  const entry = parseTaskEntry(`Send draft ${phrase}`, { ...ENTRY_CONTEXT, now: '2027-01-12T17:00:00.000Z' });

  expect(entry.dueAt?.value).toBe(dueAt);
});

test('the current weekday is a week later once its due time has passed', () => {
  const entry = parseTaskEntry('Send draft tue', { ...ENTRY_CONTEXT, now: '2027-01-12T17:00:00.000Z' });

  expect(entry.dueAt?.value).toBe('2027-01-19T16:00:00.000Z');
});

test.each([
  ['@me', 'Mira K.'],
  ['@MIRA', 'Mira K.'],
  ['@mi', 'Mira K.'],
  ['@jon', 'Jon O.'],
  ['@Jon O.', 'Jon O.'],
  ['@jona', 'Jonas Berg'],
  ['@zoe', 'Zoë O’Neil'],
  ['@Sam Lee', 'Sam Lee'],
  ['@saml', 'Sam Lee'],
])('"%s" assigns %s', (mention, displayName) => {
  const entry = parseTaskEntry(`Send draft ${mention}`, ENTRY_CONTEXT);

  expect(entry).toMatchObject({ title: 'Send draft', assignee: { value: { displayName } } });
});

test.each(['@sam', '@jo'])('"%s" matches two members and stays in the title', (mention) => {
  expect(parseTaskEntry(`Send draft ${mention}`, ENTRY_CONTEXT)).toEqual({ title: `Send draft ${mention}` });
});

test.each([
  ['!low', 'low'],
  ['!med', 'medium'],
  ['!High', 'high'],
  ['!urgent', 'urgent'],
])('"%s" is the priority %s', (phrase, priority) => {
  const entry = parseTaskEntry(`Send draft ${phrase}`, ENTRY_CONTEXT);

  expect(entry).toMatchObject({ title: 'Send draft', priority: { value: priority } });
});

test('an ignored phrase leaves the other tokens parsed', () => {
  const entry = parseTaskEntry('Send draft fri @jon !high', { ...ENTRY_CONTEXT, ignoredPhrases: ['@jon'] });

  expect(entry).toMatchObject({ title: 'Send draft @jon', assignee: undefined, priority: { value: 'high' } });
});

test('a duration stays in the title of a task', () => {
  expect(parseTaskEntry('Practise for 20 min', ENTRY_CONTEXT)).toEqual({ title: 'Practise for 20 min' });
});

describe.each(['UTC', 'America/New_York', 'America/Santiago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'in a process with TZ=%s',
  (processTimeZone) => {
    afterEach(() => {
      vi.unstubAllEnvs();
    });

    test.each([
      // The account's date differs from the date in UTC.
      ['tomorrow 3pm', 'Pacific/Auckland', '2027-01-12T11:30:00.000Z', '2027-01-14T02:00:00.000Z'],
      ['tomorrow 3pm', 'America/Los_Angeles', '2027-01-12T07:30:00.000Z', '2027-01-12T23:00:00.000Z'],
      // Berlin skips 02:00 to 03:00 on 28 March.
      ['tomorrow 3pm', 'Europe/Berlin', '2027-03-27T09:00:00.000Z', '2027-03-28T13:00:00.000Z'],
      ['tomorrow 2:30am', 'Europe/Berlin', '2027-03-27T09:00:00.000Z', '2027-03-28T01:30:00.000Z'],
      ['in 3 hours', 'Europe/Berlin', '2027-03-28T00:00:00.000Z', '2027-03-28T03:00:00.000Z'],
      // New York skips 02:00 to 03:00 on 14 March, and Santiago 00:00 to 01:00 on 5 September.
      ['today 2:30am', 'Asia/Kolkata', '2027-03-13T19:00:00.000Z', '2027-03-13T21:00:00.000Z'],
      ['5 Sep 00:30', 'UTC', '2027-09-04T09:00:00.000Z', '2027-09-05T00:30:00.000Z'],
    ])('"%s" in %s at %s is due at %s', (phrase, timeZone, now, dueAt) => {
      vi.stubEnv('TZ', processTimeZone);

      const entry = parseTaskEntry(`Send draft ${phrase}`, { ...ENTRY_CONTEXT, timeZone, now });

      expect(entry.dueAt?.value).toBe(dueAt);
    });
  },
);
