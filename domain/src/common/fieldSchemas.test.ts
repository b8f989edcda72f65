import { expect, test } from 'vitest';
import { createRequiredTextSchema, instantSchema, timeZoneSchema } from './fieldSchemas';

test.each([
  { description: 'emoji at the limit', text: '😀😀😀', isValid: true },
  { description: 'emoji past the limit', text: '😀😀😀😀', isValid: false },
  { description: 'only spaces', text: '   ', isValid: false },
  { description: 'NUL', text: 'a\0', isValid: false },
  { description: 'an unpaired surrogate', text: 'a\uD83D', isValid: false },
])('required text with $description has isValid=$isValid', ({ text, isValid }) => {
  expect(createRequiredTextSchema(3).safeParse(text).success).toBe(isValid);
});

test('instantSchema normalizes an offset to UTC with milliseconds', () => {
  expect(instantSchema.parse('2027-01-12T10:00:00+01:00')).toBe('2027-01-12T09:00:00.000Z');
});

test.each(['0000-01-01T00:00:00Z', '+275760-09-13T00:00:00.000Z', '2027-02-30T00:00:00Z', 'tomorrow'])(
  'instantSchema rejects %s',
  (text) => {
    expect(instantSchema.safeParse(text).success).toBe(false);
  },
);

test.each(['Mars/Olympus', '+01:00', 'Z', '', 'constructor'])('timeZoneSchema rejects "%s"', (timeZone) => {
  expect(timeZoneSchema.safeParse(timeZone).success).toBe(false);
});
