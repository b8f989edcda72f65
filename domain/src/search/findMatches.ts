import type { LocalDate } from '../time/localDates';
import type { CollectionIndex, SearchDocument } from './searchIndex';
import { includesAllTerms } from './searchTerms';

export interface SearchRequest {
  /** From parseSearchTerms. */
  terms: readonly string[];
  now: string;
  /** The date of `now` in the account's time zone. */
  today: LocalDate;
  /** The maximum number of results in each group. */
  limit: number;
}

export interface Matches<Row> {
  /** Best first, and at most `limit`. */
  rows: Row[];
  /** Includes the matches beyond `limit`, up to MAX_SEARCH_MATCH_COUNT. */
  matchCount: number;
}

/** A scan stops at this many matches. One letter can match every row, and ranking them all would delay typing. */
export const MAX_SEARCH_MATCH_COUNT = 200;

/** Greater than any distance in time in milliseconds, so that time only orders rows of equal penalty. */
const PENALTY_UNIT = 1e15;
const MID_WORD_PENALTY = PENALTY_UNIT;
const BODY_PENALTY = 2 * PENALTY_UNIT;
const INACTIVE_PENALTY = 3 * PENALTY_UNIT;

/** Ranks active rows first; then a match at the start of a title word, inside one, and in the body; then by time. */
export function findMatches<Row>(
  { textScanner, titleScanner }: CollectionIndex<Row>,
  { terms, now, limit }: SearchRequest,
  isInactive: (row: Row) => boolean,
): Matches<Row> {
  const wordPrefixes = terms.map((term) => ` ${term}`);
  const nowMs = Date.parse(now);

  function getPenalty({ row, title, timeMs }: SearchDocument<Row>): number {
    const rowPenalty = Math.abs(timeMs - nowMs) + (isInactive(row) ? INACTIVE_PENALTY : 0);
    if (includesAllTerms(title, wordPrefixes)) {
      return rowPenalty;
    }
    return rowPenalty + (includesAllTerms(title, terms) ? MID_WORD_PENALTY : BODY_PENALTY);
  }

  const matches = textScanner.findItems(terms, MAX_SEARCH_MATCH_COUNT);
  const isTruncated = matches.length === MAX_SEARCH_MATCH_COUNT;
  // A truncated scan can miss rows of the best rank, so a second scan looks for those alone.
  const bestMatches = isTruncated
    ? titleScanner.findItems(wordPrefixes, MAX_SEARCH_MATCH_COUNT, ({ row }) => isInactive(row))
    : [];
  const rows = [...new Set([...bestMatches, ...matches])]
    .map((document) => ({ row: document.row, penalty: getPenalty(document) }))
    .sort((left, right) => left.penalty - right.penalty)
    .slice(0, limit)
    .map(({ row }) => row);
  return { rows, matchCount: matches.length };
}
