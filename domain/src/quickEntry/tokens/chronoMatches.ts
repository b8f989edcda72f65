import { casual, Chrono, GB, type ParsedResult } from 'chrono-node/en';
import { getEndIndex, hasWordBoundaries, TOKEN_MASK, type TextSpan } from '../textSpans';

export interface ChronoMatch {
  result: ParsedResult;
  /** Includes the preposition. */
  span: TextSpan;
  /** The text of `span` without the preposition. */
  phrase: string;
  /** In lower case, or '' if there is none. */
  preposition: string;
  /** False if a word follows that the phrase may describe, as in "Sunday roast" or "at 3 options". */
  isAtClauseEnd: boolean;
}

/**
 * chrono's refiners merge a date with a time and validate the pair in the process's time zone, which drops a time
 * that daylight saving skips there. Without refiners, each date and each time is a separate result.
 */
const DAY_FIRST_CHRONO = new Chrono({ parsers: GB.parsers, refiners: [] });
const MONTH_FIRST_CHRONO = new Chrono({ parsers: casual.parsers, refiners: [] });

/** A longer text cannot become a valid title, and would be parsed again on every keystroke. */
const MAX_PARSED_LENGTH = 400;

export const DAY_NAMES =
  'today|tonight|tomorrow|tmrw?|(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?';

const PREPOSITIONS = '(?:due )?(?:at|on|by|for)|due|from|@';
const PHRASE_PATTERN = new RegExp(`^([\\s,(]*(?:(?:${PREPOSITIONS})\\s+)?)(.*?)[\\s,)]*$`, 'is');
const PRECEDING_PREPOSITION_PATTERN = new RegExp(`(?:^|\\s)((${PREPOSITIONS})\\s*)$`, 'i');
/** The phrases that a preceding "the" belongs to. */
const ARTICLE_PHRASE_PATTERN = /^(day after|end of|\d+(st|nd|rd|th))/i;

const CLAUSE_START_WORDS = `about|and|at|by|for|from|in|on|re|to|via|with|this|next|${DAY_NAMES}`;
const CLAUSE_END_PATTERN = new RegExp(`^\\s*($|[-–—.,;:!?@(${TOKEN_MASK}]|(${CLAUSE_START_WORDS})\\b)`, 'i');

/** After one of these words, a date or a time is the subject of the title: "Black Friday", "Notes of 3 May". */
const SUBJECT_PREFIX_PATTERN =
  /\b(a|an|the|my|our|some|every|each|last|since|of|about|in|to|until|after|before|black|cyber|good|easter|ash|palm)\s+$/i;

function findPhraseSpan(text: string, result: ParsedResult): TextSpan {
  const [, prefix = '', phrase = ''] = PHRASE_PATTERN.exec(result.text) ?? [];
  const index = result.index + prefix.length;
  const article = ARTICLE_PHRASE_PATTERN.test(phrase) ? (/\bthe\s+$/i.exec(text.slice(0, index))?.[0] ?? '') : '';
  return { index: index - article.length, text: article + phrase };
}

function toChronoMatch(text: string, result: ParsedResult): ChronoMatch {
  const { index, text: phrase } = findPhraseSpan(text, result);
  const [, prefix = '', preposition = ''] = PRECEDING_PREPOSITION_PATTERN.exec(text.slice(0, index)) ?? [];
  const span = { index: index - prefix.length, text: prefix + phrase };
  const isAtClauseEnd = CLAUSE_END_PATTERN.test(text.slice(getEndIndex(span)));
  return { result, span, phrase, preposition: preposition.toLowerCase(), isAtClauseEnd };
}

function isInsideLongerSpan(span: TextSpan, otherSpan: TextSpan): boolean {
  const isInside = span.index >= otherSpan.index && getEndIndex(span) <= getEndIndex(otherSpan);
  return isInside && span.text.length < otherSpan.text.length;
}

/** Lists the whole-word phrases that chrono reads as a date, a time or a duration, in text order. */
export function listChronoMatches(text: string, referenceDate: Date, isDayBeforeMonth = true): ChronoMatch[] {
  if (text.length > MAX_PARSED_LENGTH) {
    return [];
  }
  // The day-first parsers read "March 25" as a month and a year, so they only get texts with a numeric date.
  const chrono = isDayBeforeMonth && /\d\/\d/.test(text) ? DAY_FIRST_CHRONO : MONTH_FIRST_CHRONO;
  const matches = chrono.parse(text, referenceDate, { forwardDate: true }).map((result) => toChronoMatch(text, result));
  return matches
    .filter(({ span }) => !matches.some((otherMatch) => isInsideLongerSpan(span, otherMatch.span)))
    .filter(({ span }) => hasWordBoundaries(text, span) && !SUBJECT_PREFIX_PATTERN.test(text.slice(0, span.index)));
}
