import { decodeMentions } from '../comments/mentions';
import { memoizeByReference } from '../common/memoizeByReference';
import { foldText } from '../common/text';
import type { Rows } from '../sync/collections';
import type { Dataset } from '../sync/Dataset';
import { listSearchableEvents, type SearchableEvent } from './searchableEvents';

interface SearchFields {
  title: string;
  body?: string | null;
  /** An ISO instant or date. Among equal matches, the row whose time is nearest to now ranks first. */
  time: string;
}

export interface SearchDocument<Row> {
  row: Row;
  /** Folded, with a leading space, so that every word follows a space. */
  title: string;
  /** The folded title and body. */
  text: string;
  timeMs: number;
}

interface SearchIndex {
  boards: SearchDocument<Rows['boards']>[];
  tasks: SearchDocument<Rows['tasks']>[];
  events: SearchDocument<SearchableEvent>[];
  checklistItems: SearchDocument<Rows['checklistItems']>[];
  comments: SearchDocument<Rows['comments']>[];
}

/** The returned function caches by array and by row, so after a write it folds only the changed rows. */
function createIndexer<Row extends object>(
  getFields: (row: Row) => SearchFields,
): (rows: readonly Row[]) => SearchDocument<Row>[] {
  const getDocument = memoizeByReference((row: Row): SearchDocument<Row> => {
    const fields = getFields(row);
    const title = foldText(` ${fields.title}`);
    const text = fields.body ? `${title} ${foldText(fields.body)}` : title;
    return { row, title, text, timeMs: Date.parse(fields.time) };
  });
  return memoizeByReference((rows: readonly Row[]) => rows.map(getDocument));
}

const indexBoards = createIndexer<Rows['boards']>((board) => ({ title: board.name, time: board.updatedAt }));
const indexTasks = createIndexer<Rows['tasks']>((task) => ({
  title: task.title,
  body: task.description,
  time: task.updatedAt,
}));
const indexEvents = createIndexer<SearchableEvent>((event) => ({
  title: event.title,
  body: event.notes,
  time: event.start,
}));
const indexChecklistItems = createIndexer<Rows['checklistItems']>((item) => ({
  title: item.text,
  time: item.updatedAt,
}));

/** Comments are indexed with the names of mentioned members, so a change to `members` discards the cache. */
const getCommentIndexer = memoizeByReference((members: readonly Rows['members'][]) =>
  createIndexer<Rows['comments']>((comment) => ({
    title: decodeMentions(comment.text, members),
    time: comment.createdAt,
  })),
);

/** The first call folds every row. Later calls reuse the documents of unchanged rows. */
export function getSearchIndex(data: Dataset): SearchIndex {
  return {
    boards: indexBoards(data.boards.listAll()),
    tasks: indexTasks(data.tasks.listAll()),
    events: indexEvents(listSearchableEvents(data.events.listAll())),
    checklistItems: indexChecklistItems(data.checklistItems.listAll()),
    comments: getCommentIndexer(data.members.listAll())(data.comments.listAll()),
  };
}
