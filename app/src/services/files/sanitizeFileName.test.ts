import { expect, test } from 'vitest';
import { sanitizeFileName } from './sanitizeFileName';

test.each([
  ['Résumé #1 (50%).pdf', 'Résumé #1 (50%).pdf'],
  ['../../notes.txt', '__.._notes.txt'],
  ['..', '_'],
  ['Plan [v2].pdf', 'Plan _v2_.pdf'],
])('sanitizeFileName converts %s to %s', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

test('sanitizeFileName keeps the extension of a name that it truncates', () => {
  expect(sanitizeFileName(`${'中'.repeat(200)}.txt`)).toBe(`${'中'.repeat(60)}.txt`);
});
