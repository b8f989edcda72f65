import { expect, test } from 'vitest';
import { toPathSegment } from './toPathSegment';

test.each([
  { name: 'Résumé #1 (50%).pdf', expected: 'Résumé #1 (50%).pdf' },
  { name: '中文.txt', expected: '中文.txt' },
  { name: '..', expected: '_' },
  { name: '../../notes.txt', expected: '__.._notes.txt' },
  { name: 'C:\\notes.txt', expected: 'C__notes.txt' },
  { name: 'two\nlines', expected: 'two_lines' },
  { name: 'Acme Inc.', expected: 'Acme Inc_' },
])('toPathSegment converts $name to $expected', ({ name, expected }) => {
  expect(toPathSegment(name)).toBe(expected);
});

test('toPathSegment keeps the extension of a name that it shortens', () => {
  expect(toPathSegment(`${'😀'.repeat(250)}.pdf`)).toBe(`${'😀'.repeat(44)}.pdf`);
});
