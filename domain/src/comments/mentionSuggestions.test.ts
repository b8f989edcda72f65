import { expect, test } from 'vitest';
import { createTestId } from '../../test/builders';
import { completeMention, listMentionSuggestions, startMention } from './mentionSuggestions';

const members = ['Jon Olsen', 'Zoë Park'].map((displayName) => ({ userId: createTestId(), displayName }));

test.each([
  ['@', ['Jon Olsen', 'Zoë Park']],
  ['Ask @ZOE', ['Zoë Park']],
  ['@ols', ['Jon Olsen']],
  ['@jon o', ['Jon Olsen']],
  ['@sen', []],
  ['@Jon Olsen', []],
  ['@Jon Olsen ', []],
  ['mail@jon', []],
  ['Jon', []],
])('listMentionSuggestions after "%s" gives %j', (text, expectedNames) => {
  const suggestions = listMentionSuggestions({ text, caretIndex: text.length }, members);

  expect(suggestions.map((member) => member.displayName)).toEqual(expectedNames);
});

test('completeMention keeps the text after the caret', () => {
  expect(completeMention({ text: 'Ask @jofirst', caretIndex: 7 }, 'Jon Olsen')).toEqual({
    text: 'Ask @Jon Olsen first',
    caretIndex: 15,
  });
});

test.each([
  ['', '@'],
  ['Ask', 'Ask @'],
  ['Ask ', 'Ask @'],
  ['Ask @', 'Ask @'],
])('startMention after "%s" gives "%s"', (text, expectedText) => {
  expect(startMention({ text, caretIndex: text.length }).text).toBe(expectedText);
});
