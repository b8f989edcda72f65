import { expect, test } from 'vitest';
import { quoteTitle } from './quoteTitle';

test.each([
  ['Send draft', 10, '“Send draft”'],
  ['Send draft', 5, '“Send…”'],
])('%s with maxLength=%i is quoted as %s', (title, maxLength, expectedText) => {
  expect(quoteTitle(title, maxLength)).toBe(expectedText);
});
