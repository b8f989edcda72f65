import { foldText } from '../common/text';

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** A code point with its combining marks, skin tone and joined emoji. Hermes has no Intl.Segmenter. */
const GRAPHEME_PATTERN = /.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

/** Lengths in graphemes. */
const MAX_LEADING_LENGTH = 32;
const MIN_EXCERPT_LENGTH = 52;
const MAX_EXCERPT_LENGTH = 160;

const ELLIPSIS: ExcerptSegment = { text: '…', isMatch: false };

const foldedGraphemes = new Map<string, string>();

function foldGrapheme(grapheme: string): string {
  let foldedGrapheme = foldedGraphemes.get(grapheme);
  if (foldedGrapheme === undefined) {
    foldedGrapheme = foldText(grapheme);
    foldedGraphemes.set(grapheme, foldedGrapheme);
  }
  return foldedGrapheme;
}

/** Returns one flag for each UTF-16 code unit of `foldedText`. */
function buildMatchMask(foldedText: string, terms: readonly string[]): boolean[] {
  const mask = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (let index = foldedText.indexOf(term); index !== -1; index = foldedText.indexOf(term, index + term.length)) {
      mask.fill(true, index, index + term.length);
    }
  }
  return mask;
}

/** Returns one segment for each grapheme. Folding changes lengths, so offsets advance by the folded length. */
function markGraphemes(text: string, terms: readonly string[]): ExcerptSegment[] {
  const mask = buildMatchMask(foldText(text), terms);
  let endOffset = 0;
  return (text.match(GRAPHEME_PATTERN) ?? []).map((grapheme) => {
    const startOffset = endOffset;
    endOffset += foldGrapheme(grapheme).length;
    return { text: grapheme, isMatch: mask.slice(startOffset, endOffset).includes(true) };
  });
}

/** Prefers the start of a word. */
function findExcerptStart(graphemes: readonly ExcerptSegment[]): number {
  const matchIndex = graphemes.findIndex((grapheme) => grapheme.isMatch);
  const earliestIndex = Math.min(matchIndex - MAX_LEADING_LENGTH, graphemes.length - MIN_EXCERPT_LENGTH);
  if (earliestIndex <= 0) {
    return 0;
  }
  const spaceOffset = graphemes.slice(earliestIndex, matchIndex).findIndex(({ text }) => text === ' ');
  return spaceOffset === -1 ? earliestIndex : earliestIndex + spaceOffset + 1;
}

function mergeSegments(segments: readonly ExcerptSegment[]): ExcerptSegment[] {
  const mergedSegments: ExcerptSegment[] = [];
  for (const { text, isMatch } of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += text;
    } else {
      mergedSegments.push({ text, isMatch });
    }
  }
  return mergedSegments;
}

/**
 * Returns the part of `text` around its first match as a single line, split into matching and other segments.
 * `terms` must come from parseSearchTerms.
 */
export function buildSearchExcerpt(text: string, terms: readonly string[]): ExcerptSegment[] {
  const graphemes = markGraphemes(text.trim().replace(/\s+/g, ' '), terms);
  const startIndex = findExcerptStart(graphemes);
  const endIndex = startIndex + MAX_EXCERPT_LENGTH;
  return mergeSegments([
    ...(startIndex > 0 ? [ELLIPSIS] : []),
    ...graphemes.slice(startIndex, endIndex),
    ...(endIndex < graphemes.length ? [ELLIPSIS] : []),
  ]);
}
