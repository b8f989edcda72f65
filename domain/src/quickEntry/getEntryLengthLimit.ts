import { countCharacters } from '../common/text';

/** The characters of `text` that were parsed out of `title` do not count against `maxTitleLength`. */
export function getEntryLengthLimit(text: string, title: string, maxTitleLength: number): number {
  return maxTitleLength + countCharacters(text.trim()) - countCharacters(title);
}
