/** Counts Unicode code points, as PostgreSQL's char_length does. Every length limit uses this unit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Orders by UTF-16 code unit, which sorts ids, ISO dates and ISO instants. Not for names shown to users. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** True when the trimmed text has from 1 to `maxLength` characters. */
export function isValidRequiredText(text: string, maxLength: number): boolean {
  const characterCount = countCharacters(text.trim());
  return characterCount > 0 && characterCount <= maxLength;
}

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/**
 * Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors. Marks that are
 * required for spelling, such as Devanagari and Thai vowel signs, are not included.
 */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]/g;

/** Lower-case characters that Unicode normalization does not decompose. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents, for matching. The result can differ in length from `text`. */
export function foldText(text: string): string {
  // `normalize` calls into the platform on Hermes, and ASCII text does not need it.
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(OPTIONAL_MARK_PATTERN, '')
    .toLowerCase()
    .replace(REPLACED_CHARACTER_PATTERN, (character) => CHARACTER_REPLACEMENTS[character] ?? character);
}
