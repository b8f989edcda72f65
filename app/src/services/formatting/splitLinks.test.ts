import { expect, test } from 'vitest';
import { splitLinks } from './splitLinks';

test('splitLinks leaves the punctuation after a link in the plain text', () => {
  expect(splitLinks('See https://example.com/brief.')).toEqual([
    { text: 'See ', url: null },
    { text: 'https://example.com/brief', url: 'https://example.com/brief' },
    { text: '.', url: null },
  ]);
});

test.each([
  ['example.com', 'https://example.com'],
  ['mira@example.com', 'mailto:mira@example.com'],
  ['file:///notes.txt', null],
])('splitLinks gives %s the url %s', (text, url) => {
  expect(splitLinks(text)).toEqual([{ text, url }]);
});
