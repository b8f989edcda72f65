import { expect, test } from 'vitest';
import { searchTimeZones } from './timeZoneOptions';

test.each([
  { query: 'mumbai', expectedTimeZone: 'Asia/Kolkata' },
  { query: 'São Paulo', expectedTimeZone: 'America/Sao_Paulo' },
  { query: 'japan', expectedTimeZone: 'Asia/Tokyo' },
  { query: 'lon', expectedTimeZone: 'Europe/London' },
])('the first option for $query is $expectedTimeZone', ({ query, expectedTimeZone }) => {
  expect(searchTimeZones(query, 'Europe/Berlin')[0]?.timeZone).toBe(expectedTimeZone);
});

test.each(['Europe/Berlin', 'America/Detroit', 'Asia/Calcutta', 'UTC'])(
  'the selected zone %s comes first',
  (timeZone) => {
    expect(searchTimeZones('', timeZone)[0]?.timeZone).toBe(timeZone);
  },
);
