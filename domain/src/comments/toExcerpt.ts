import { countCharacters, truncateText } from '../common/text';

/** Returns one line of at most `maxLength` characters, which ends in an ellipsis if text was cut. */
export function toExcerpt(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ');
  return countCharacters(line) <= maxLength ? line : `${truncateText(line, maxLength - 1).trimEnd()}…`;
}
