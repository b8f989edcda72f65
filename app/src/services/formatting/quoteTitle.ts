import { countCharacters, truncateText } from '@weeklane/domain';

/** The default `maxLength` leaves a toast room for the words after the title, also at a large font scale. */
export function quoteTitle(title: string, maxLength = 30): string {
  return countCharacters(title) > maxLength ? `“${truncateText(title, maxLength).trimEnd()}…”` : `“${title}”`;
}
