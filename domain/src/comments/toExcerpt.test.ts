import { expect, test } from 'vitest';
import { toExcerpt } from './toExcerpt';

test('toExcerpt joins lines', () => {
  expect(toExcerpt('Looks\n\ngood', 10)).toBe('Looks good');
});

test('toExcerpt ends cut text with an ellipsis', () => {
  expect(toExcerpt('Looks good', 7)).toBe('Looks…');
});
