import { decodeMentions } from '../comments/mentions';
import { memoizeByReference } from '../common/memoizeByReference';
import { foldText } from '../common/text';
import type { Rows } from '../sync/collections';
import type { Dataset } from '../sync/Dataset';
import { listSearchableEvents, type SearchableEvent } from './searchableEvents';
import { TextScanner } from './TextScanner';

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

export interface CollectionIndex<Row> {
  titleScanner: TextScanner<SearchDocument<Row>>;
  textScanner: TextScanner<SearchDocument<Row>>;
}

interface SearchIndex {
  boards: CollectionIndex<Rows['boards']>;
  tasks: CollectionIndex<Rows['tasks']>;
  events: CollectionIndex<SearchableEvent>;
  checklistItems: CollectionIndex<Rows['checklistItems']>;
  comments: CollectionIndex<Rows['comments']>;
}

/** The returned function caches by array and by row, so after a write it folds only the changed rows. */
function createIndexer<Row extends object>(
  getFields: (row: Row) => SearchFields,
): (rows: readonly Row[]) => CollectionIndex<Row> {
  const getDocument = memoizeByReference((row: Row): SearchDocument<Row> => {
    const fields = getFields(row);
    const title = foldText(` ${fields.title}`);
    const text = fields.body ? [title, foldText(fields.body)].join(' ') : title;
    return { row, title, text, timeMs: Date.parse(fields.time) };
  });
  return memoizeByReference((rows: readonly Row[]) => {
    const documents = rows.map(getDocument);
    return {
      titleScanner: new TextScanner(documents, (document) => document.title),
      textScanner: new TextScanner(documents, (document) => document.text),
    };
  });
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
