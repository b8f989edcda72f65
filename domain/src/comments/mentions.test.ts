import { expect, test } from 'vitest';
import { createTestId } from '../../test/builders';
import { decodeMentions, encodeMentions } from './mentions';

const jon = { userId: createTestId(), displayName: 'Jon' };
const jonO = { userId: createTestId(), displayName: 'Jon O.' };
const zoe = { userId: createTestId(), displayName: 'Zoë (QA)' };
const members = [jon, jonO, zoe];

test.each([
  ['a name before punctuation', 'Thanks @Jon!', `Thanks <@${jon.userId}>!`],
  ['the longest matching name', '@Jon O. please', `<@${jonO.userId}> please`],
  ['a name with pattern characters', '@Zoë (QA)', `<@${zoe.userId}>`],
  ['each of several names', '@Jon\n@Jon O.', `<@${jon.userId}>\n<@${jonO.userId}>`],
])('encodeMentions replaces %s', (_case, displayText, expectedText) => {
  expect(encodeMentions(displayText, members)).toBe(expectedText);
});

test.each(['@Jonas', '@Jonë', 'mail@Jon.example', 'https://example.com/@Jon', 'Jon', '@'])(
  'encodeMentions leaves "%s" unchanged',
  (displayText) => {
    expect(encodeMentions(displayText, members)).toBe(displayText);
  },
);

test('encodeMentions takes the first of two members with the same name', () => {
  const otherJon = { userId: createTestId(), displayName: 'Jon' };

  expect(encodeMentions('@Jon', [otherJon, jon])).toBe(`<@${otherJon.userId}>`);
});

test('decodeMentions shows the current name', () => {
  expect(decodeMentions(`Ask <@${jon.userId}>.`, [{ ...jon, displayName: 'Jonathan' }])).toBe('Ask @Jonathan.');
});

test('decodeMentions shows no id for an unknown user', () => {
  expect(decodeMentions(`<@${createTestId()}>`, members)).toBe('@Someone');
});
