import { foldText } from '../common/text';

/** Returns the distinct folded words of `query`. A row matches when it contains all of them, in any order. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).match(/\S+/g))];
}

/** `foldedText` must come from foldText. */
export function includesAllTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

export function listMissingTerms(text: string, terms: readonly string[]): string[] {
  const foldedText = foldText(text);
  return terms.filter((term) => !foldedText.includes(term));
}
