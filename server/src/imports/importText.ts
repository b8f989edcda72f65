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

/** Shortens `text` to at most `maxLength` code points, at a grapheme boundary. */
export function fitText(text: string, maxLength: number): FittedText {
  if (text.length <= maxLength) {
    return { text, overflow: null };
  }
  // A code point has at most two UTF-16 code units, so the cost does not depend on the length of `text`.
  const prefix = text.slice(0, 2 * (maxLength + 1));
  const codePoints = Array.from(prefix);
  if (codePoints.length <= maxLength) {
    return { text, overflow: null };
  }
  const limitIndex = codePoints.slice(0, maxLength - ELLIPSIS.length).join('').length;
  const splitIndex = graphemeSegmenter.segment(prefix).containing(limitIndex)?.index || limitIndex;
  return { text: text.slice(0, splitIndex) + ELLIPSIS, overflow: ELLIPSIS + text.slice(splitIndex) };
}
