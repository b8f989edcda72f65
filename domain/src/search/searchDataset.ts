import { listArchivedBoards } from '../boards/boardSummaries';
import type { CalendarEvent } from '../events/eventSchemas';
import type { Dataset } from '../sync/Dataset';
import { findMatches, type Matches, type SearchRequest } from './findMatches';
import { getSearchIndex } from './searchIndex';
import {
  buildBoardResult,
  buildChecklistItemResult,
  buildCommentResult,
  buildEventResult,
  buildTaskResult,
  type SearchResult,
  type SearchResultKind,
} from './searchResults';

export interface SearchGroup {
  kind: SearchResultKind;
  /** Best first, and at most `limit`. */
  results: SearchResult[];
  /** Includes the matches beyond `limit`, up to MAX_SEARCH_MATCH_COUNT. */
  matchCount: number;
}

function isPastSingleEvent({ recurrence, allDay, end }: CalendarEvent, { now, today }: SearchRequest): boolean {
  return recurrence === null && end < (allDay ? today : now);
}

/** Returns the groups that have a result. Completed, past and archived rows match too, and rank last. */
export function searchDataset(data: Dataset, request: SearchRequest): SearchGroup[] {
  if (request.terms.length === 0) {
    return [];
  }
  const index = getSearchIndex(data);
  const archivedIds = new Set(listArchivedBoards(data).map((board) => board.id));

  const boards = findMatches(index.boards, request, (board) => board.archived);
  const tasks = findMatches(index.tasks, request, (task) => task.status === 'done' || archivedIds.has(task.boardId));
  const events = findMatches(index.events, request, (event) => isPastSingleEvent(event, request));
  const items = findMatches(index.checklistItems, request, (item) => item.done || archivedIds.has(item.boardId));
  const comments = findMatches(index.comments, request, (comment) => archivedIds.has(comment.boardId));

  function buildGroup<Row>(
    kind: SearchResultKind,
    { rows, matchCount }: Matches<Row>,
    buildResult: (row: Row, data: Dataset) => SearchResult | null,
  ): SearchGroup {
    return { kind, results: rows.flatMap((row) => buildResult(row, data) ?? []), matchCount };
  }

  return [
    buildGroup('board', boards, buildBoardResult),
    buildGroup('task', tasks, buildTaskResult),
    buildGroup('event', events, buildEventResult),
    buildGroup('checklistItem', items, buildChecklistItemResult),
    buildGroup('comment', comments, buildCommentResult),
  ].filter((group) => group.results.length > 0);
}
