import { expect, test, vi } from 'vitest';
import { isSameSelection } from './isSameSelection';

test.each([
  { previous: 3, next: 3, expected: true },
  { previous: null, next: undefined, expected: false },
  { previous: [{ title: 'Call' }], next: undefined, expected: false },
  { previous: [{ title: 'Call' }], next: [{ title: 'Call' }], expected: true },
  { previous: [{ title: 'Call' }], next: [{ title: 'Lunch' }], expected: false },
])('isSameSelection($previous, $next) is $expected', ({ previous, next, expected }) => {
  expect(isSameSelection(previous, next)).toBe(expected);
});

test('an equal pair is compared only once', () => {
  const getTitle = vi.fn(() => 'Call');
  const previous = { title: 'Call' };
  const next = Object.defineProperty({}, 'title', { get: getTitle, enumerable: true });

  isSameSelection(previous, next);
  isSameSelection(previous, next);

  expect(getTitle).toHaveBeenCalledOnce();
});

test('a changed result differs after an equal one', () => {
  const previous = ['Call'];
  isSameSelection(previous, ['Call']);

  expect(isSameSelection(previous, ['Lunch'])).toBe(false);
});
