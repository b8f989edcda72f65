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

/** Removes case and accents, for matching. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
