import { expect, test } from 'vitest';
import { findNearestColor } from './findNearestColor';

test.each([
  { hexColor: '#FF9500', expected: 'orange' },
  { hexColor: '#D50000', expected: 'orange' },
  { hexColor: '#FFCC00', expected: 'yellow' },
  { hexColor: '#63da38', expected: 'green' },
  { hexColor: '#009688', expected: 'teal' },
  { hexColor: '#1BADF8', expected: 'blue' },
  { hexColor: '#CC73E1', expected: 'violet' },
  { hexColor: '#FF2968', expected: 'pink' },
  { hexColor: '#616161', expected: 'gray' },
  { hexColor: 'transparent', expected: 'gray' },
  { hexColor: null, expected: 'gray' },
])('$hexColor maps to $expected', ({ hexColor, expected }) => {
  expect(findNearestColor(hexColor)).toBe(expected);
});
