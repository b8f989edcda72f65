import type { LocalDate } from '../time/localDates';
import type { SearchDocument } from './searchIndex';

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

function includesAll(text: string, terms: readonly string[]): boolean {
  return terms.every((term) => text.includes(term));
}

/** Scans from the end, where a table holds its newest rows. */
function scanDocuments<Row>(
  documents: readonly SearchDocument<Row>[],
  field: 'title' | 'text',
  terms: readonly string[],
  isExcluded?: (row: Row) => boolean,
): SearchDocument<Row>[] {
  // Most documents fail on the longest term, which saves them the call to includesAll.
  const [longestTerm = '', ...otherTerms] = [...terms].sort((left, right) => right.length - left.length);
  const matches: SearchDocument<Row>[] = [];
  for (let index = documents.length - 1; index >= 0 && matches.length < MAX_SEARCH_MATCH_COUNT; index -= 1) {
    const document = documents[index];
    if (
      document?.[field].includes(longestTerm) &&
      includesAll(document[field], otherTerms) &&
      !isExcluded?.(document.row)
    ) {
      matches.push(document);
    }
  }
  return matches;
}

/** Ranks active rows first; then a match at the start of a title word, inside one, and in the body; then by time. */
export function findMatches<Row>(
  documents: readonly SearchDocument<Row>[],
  { terms, now, limit }: SearchRequest,
  isInactive: (row: Row) => boolean,
): Matches<Row> {
  const wordPrefixes = terms.map((term) => ` ${term}`);
  const nowMs = Date.parse(now);

  function getPenalty({ row, title, timeMs }: SearchDocument<Row>): number {
    const rowPenalty = Math.abs(timeMs - nowMs) + (isInactive(row) ? INACTIVE_PENALTY : 0);
    if (includesAll(title, wordPrefixes)) {
      return rowPenalty;
    }
    return rowPenalty + (includesAll(title, terms) ? MID_WORD_PENALTY : BODY_PENALTY);
  }

  const matches = scanDocuments(documents, 'text', terms);
  const isTruncated = matches.length === MAX_SEARCH_MATCH_COUNT;
  // A truncated scan can miss rows of the best rank, so a second scan looks for those alone.
  const bestMatches = isTruncated ? scanDocuments(documents, 'title', wordPrefixes, isInactive) : [];
  const rows = [...new Set([...bestMatches, ...matches])]
    .map((document) => ({ row: document.row, penalty: getPenalty(document) }))
    .sort((left, right) => left.penalty - right.penalty)
    .slice(0, limit)
    .map(({ row }) => row);
  return { rows, matchCount: matches.length };
}
