import { expect, test } from 'vitest';
import { buildSearchExcerpt } from './excerpts';
import { parseSearchTerms } from './searchTerms';

/** Encloses each match in square brackets. */
function formatExcerpt(text: string, query: string): string {
  return buildSearchExcerpt(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  { text: 'Send draft', query: 'DRA', expected: 'Send [dra]ft' },
  { text: 'Send draft', query: 'draft send', expected: '[Send] [draft]' },
  { text: 'Draft the draft', query: 'draft', expected: '[Draft] the [draft]' },
  { text: 'Homepage', query: 'home mepa', expected: '[Homepa]ge' },
  { text: 'Price (net) *', query: '(net) *', expected: 'Price [(net)] [*]' },
  { text: 'Café menu', query: 'cafe', expected: '[Café] menu' },
  { text: 'Cafe\u0301 menu', query: 'cafe menu', expected: '[Cafe\u0301] [menu]' },
  { text: 'Große Straße 5', query: 'strasse', expected: 'Große [Straße] 5' },
  { text: 'İstanbul ofisi', query: 'ofis', expected: 'İstanbul [ofis]i' },
  { text: 'Νέος δρόμος', query: 'ΔΡΟΜΟΣ', expected: 'Νέος [δρόμος]' },
  { text: 'Новая ёлка', query: 'ЕЛКА', expected: 'Новая [ёлка]' },
  { text: 'مَرْحَبًا', query: 'مرحبا', expected: '[مَرْحَبًا]' },
  { text: '주간 회의 준비', query: '회의', expected: '주간 [회의] 준비' },
  { text: 'किताब', query: 'क', expected: '[कि]ताब' },
  { text: '🎉 Launch 👩🏽‍💻', query: 'launch 👩', expected: '🎉 [Launch] [👩🏽‍💻]' },
])('query=$query highlights $expected', ({ text, query, expected }) => {
  expect(formatExcerpt(text, query)).toBe(expected);
});

test('line breaks become single spaces', () => {
  expect(formatExcerpt('Agenda\n\n  Budget\n', 'budget')).toBe('Agenda [Budget]');
});

test('a short text is not truncated before a match at its end', () => {
  expect(formatExcerpt('Check the contrast on every page of the shop', 'shop')).toBe(
    'Check the contrast on every page of the [shop]',
  );
});

test('the excerpt of a late match starts at a word shortly before it', () => {
  const text = 'Desktop and phone layouts, with the new headline from the call on Monday and the prices from last week';

  expect(formatExcerpt(text, 'monday')).toBe('…new headline from the call on [Monday] and the prices from last week');
});

test('the excerpt of text without spaces does not split a surrogate pair', () => {
  expect(formatExcerpt(`${'🎉'.repeat(80)}end`, 'end')).toBe(`…${'🎉'.repeat(49)}[end]`);
});

test('a long text is truncated to 160 graphemes', () => {
  expect(formatExcerpt(`a${'x'.repeat(5000)}`, 'a')).toBe(`[a]${'x'.repeat(159)}…`);
});
