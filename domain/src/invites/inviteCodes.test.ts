import { expect, test } from 'vitest';
import { generateInviteCode, isValidInviteCode, normalizeInviteCode, parseInviteLink } from './inviteCodes';

test.each([
  ['abcd-2345', 'ABCD2345'],
  [' ABCD 2345\n', 'ABCD2345'],
  ['OoIiLl23', '00111123'],
  ['https://weeklane.example/join/ABCD2345?utm_source=chat', 'ABCD2345'],
  ['Join “Client A” on Weeklane: https://weeklane.example/join/ABCD2345\n\nOr enter the code', 'ABCD2345'],
])('normalizeInviteCode(%j) is %s', (text, expectedCode) => {
  expect(normalizeInviteCode(text)).toBe(expectedCode);
});

test.each(['ABCD234', 'ABCD23456', 'ABCD234U'])('isValidInviteCode rejects %s', (code) => {
  expect(isValidInviteCode(code)).toBe(false);
});

test.each([
  ['weeklane://join/abcd-2345', 'ABCD2345'],
  ['weeklane://join/ABCD', null],
  ['ABCD2345', null],
])('parseInviteLink(%j) is %s', (text, expectedCode) => {
  expect(parseInviteLink(text)).toBe(expectedCode);
});

test('generateInviteCode maps each random byte to a Crockford character', () => {
  const randomSource = { getRandomValues: () => Uint8Array.of(0, 9, 10, 18, 27, 31, 32, 255) };

  expect(generateInviteCode(randomSource)).toBe('09AJVZ0Z');
});
