export interface TextSpan {
  index: number;
  text: string;
}

/** A value and the parts of the entry that it was parsed from. */
export interface Token<Value> {
  value: Value;
  spans: TextSpan[];
}

/** Replaces each character that must not be parsed, so that every index stays valid. */
export const TOKEN_MASK = '\uFFFC';

export function getEndIndex(span: TextSpan): number {
  return span.index + span.text.length;
}

export function sortSpans(spans: readonly TextSpan[]): TextSpan[] {
  return [...spans].sort((left, right) => left.index - right.index);
}

/** False for a part of a longer word, such as in "Friday’s", "monday.com" or "mon-fri". */
export function hasWordBoundaries(text: string, span: TextSpan): boolean {
  return /(^|\s)$/.test(text.slice(0, span.index)) && /^[.,;:!?]*(\s|$)/.test(text.slice(getEndIndex(span)));
}

export function maskSpans(text: string, spans: readonly TextSpan[]): string {
  return spans.reduce(
    (maskedText, span) =>
      maskedText.slice(0, span.index) + TOKEN_MASK.repeat(span.text.length) + maskedText.slice(getEndIndex(span)),
    text,
  );
}

export function maskIgnoredPhrases(text: string, ignoredPhrases: readonly string[]): string {
  return ignoredPhrases.reduce(
    (maskedText, phrase) =>
      maskedText.replaceAll(phrase, (_match, index: number) =>
        hasWordBoundaries(text, { index, text: phrase }) ? TOKEN_MASK.repeat(phrase.length) : phrase,
      ),
    text,
  );
}

/** Also removes the separators around each span: "Dentist, tomorrow." gives "Dentist". */
export function removeSpans(text: string, spans: readonly TextSpan[]): string {
  return sortSpans(spans)
    .reduceRight((remainingText, span) => {
      const precedingText = remainingText.slice(0, span.index).replace(/([,;:]|\s[-–—])?\s*$/, '');
      const followingText = remainingText.slice(getEndIndex(span)).replace(/^([.,;:!?]+|\s+[-–—]\s)?\s*/, '');
      return `${precedingText} ${followingText}`;
    }, text)
    .trim();
}
