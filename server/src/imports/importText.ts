/** With the `u` flag the surrogate range matches only unpaired surrogates. */
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const REPLACEMENT_CHARACTER = '\uFFFD';
const ELLIPSIS = '…';

const graphemeSegmenter = new Intl.Segmenter();

export interface FittedText {
  /** Ends with an ellipsis when it was shortened. */
  text: string;
  /** The removed remainder, after an ellipsis, or null when the whole text fits. */
  overflow: string | null;
}

/** Trims the text, removes NUL and replaces unpaired surrogates, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(UNPAIRED_SURROGATE_PATTERN, REPLACEMENT_CHARACTER).trim();
}

/** Returns the last grapheme boundary that leaves room for an ellipsis, or null when the whole text fits. */
function findSplitIndex(text: string, maxLength: number): number | null {
  if (text.length <= maxLength) {
    return null;
  }
  // A code point has at most two UTF-16 code units, so the cost does not depend on the length of `text`.
  const prefix = text.slice(0, 2 * (maxLength + 1));
  const codePoints = Array.from(prefix);
  if (codePoints.length <= maxLength) {
    return null;
  }
  const limitIndex = codePoints.slice(0, maxLength - ELLIPSIS.length).join('').length;
  return graphemeSegmenter.segment(prefix).containing(limitIndex)?.index || limitIndex;
}

/** Shortens `text` to at most `maxLength` code points. */
export function fitText(text: string, maxLength: number): FittedText {
  const splitIndex = findSplitIndex(text, maxLength);
  if (splitIndex === null) {
    return { text, overflow: null };
  }
  return { text: text.slice(0, splitIndex) + ELLIPSIS, overflow: ELLIPSIS + text.slice(splitIndex) };
}

/** Splits `text` into parts of at most `maxLength` code points, with an ellipsis on both sides of each split. */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let prefix = '';
  let remainder = text;
  while (remainder !== '') {
    const splitIndex = findSplitIndex(remainder, maxLength - prefix.length);
    parts.push(splitIndex === null ? prefix + remainder : prefix + remainder.slice(0, splitIndex) + ELLIPSIS);
    remainder = splitIndex === null ? '' : remainder.slice(splitIndex);
    prefix = ELLIPSIS;
  }
  return parts;
}
