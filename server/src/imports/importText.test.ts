import { expect, test } from 'vitest';
import { fitText, sanitizeText, splitText } from './importText';

test('sanitizeText removes NUL and replaces an unpaired surrogate', () => {
  expect(sanitizeText('a\0b\uD83D 😀')).toBe('ab\uFFFD 😀');
});

test('fitText counts code points and not code units', () => {
  expect(fitText('😀😀😀', 3)).toEqual({ text: '😀😀😀', overflow: null });
});

test('fitText returns the remainder as overflow', () => {
  expect(fitText('abcdef', 4)).toEqual({ text: 'abc…', overflow: '…def' });
});

test('fitText does not split a grapheme', () => {
  expect(fitText('ab🇪🇸cd', 4)).toEqual({ text: 'ab…', overflow: '…🇪🇸cd' });
});

test('splitText keeps each part within maxLength', () => {
  expect(splitText('abcdefgh', 4)).toEqual(['abc…', '…de…', '…fgh']);
});
