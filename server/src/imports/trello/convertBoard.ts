import {
  DomainError,
  ImportFileError,
  MAX_BOARD_NAME_LENGTH,
  ROW_LIMITS,
  type TaskStatus,
  type TrelloPreview,
} from '@weeklane/domain';
import { fitText, type FittedText } from '../importText';
import { convertCard, type TaskDraft } from './convertCard';
import { guessListStatuses } from './guessListStatuses';
import type { TrelloCard, TrelloExport } from './parseTrelloExport';
import { sortByTrelloPosition } from './sortByTrelloPosition';
import { listCardWarnings, listSkippedCardWarnings } from './trelloWarnings';

/** Keeps the `listStatuses` query parameter within the 16 KB that Node.js allows for a request's head. */
const MAX_OPEN_LIST_COUNT = 1000;
/** Bounds the memory of the one transaction that stores the board. */
const MAX_CHILD_ROW_COUNT = 200_000;
const MAX_PREVIEW_LIST_NAME_LENGTH = 100;

export interface BoardDraft {
  name: string;
  /** In board order: by list, then by card. */
  tasks: TaskDraft[];
  warnings: string[];
}

interface OpenList {
  id: string;
  name: string;
  status: TaskStatus;
  cards: TrelloCard[];
}

function groupByKey<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}

function assertRecordCount(pluralNoun: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    const limit = `${maxCount.toLocaleString('en-GB')} ${pluralNoun}`;
    throw new ImportFileError(`This board has more than ${limit}. Archive some in Trello and export it again.`, 413);
  }
}

function listOpenLists({ lists, cards }: TrelloExport, listStatuses?: TaskStatus[]): OpenList[] {
  const listsById = new Map(lists.filter((list) => !list.closed).map((list) => [list.id, list]));
  const openLists = sortByTrelloPosition([...listsById.values()]);
  const openCards = sortByTrelloPosition(cards.filter((card) => !card.closed && listsById.has(card.idList)));
  assertRecordCount('open lists', openLists.length, MAX_OPEN_LIST_COUNT);
  assertRecordCount('open cards', openCards.length, ROW_LIMITS.tasksPerBoard);

  const statuses = listStatuses ?? guessListStatuses(openLists.map((list) => list.name));
  if (statuses.length !== openLists.length) {
    const message = `listStatuses: Expected ${openLists.length} statuses, received ${statuses.length}`;
    throw new DomainError(400, 'invalid_input', message);
  }
  const uniqueCards = [...new Map(openCards.map((card) => [card.id, card])).values()];
  const cardsByListId = groupByKey(uniqueCards, (card) => card.idList);
  return openLists.map(({ id, name }, index) => ({
    id,
    name: fitText(name || 'Untitled list', MAX_PREVIEW_LIST_NAME_LENGTH).text,
    status: statuses[index] ?? 'todo',
    cards: cardsByListId.get(id) ?? [],
  }));
}

function fitBoardName({ name }: TrelloExport): FittedText {
  return fitText(name || 'Trello board', MAX_BOARD_NAME_LENGTH);
}

export function previewBoard(trelloExport: TrelloExport): TrelloPreview {
  return {
    boardName: fitBoardName(trelloExport).text,
    lists: listOpenLists(trelloExport).map(({ cards, ...list }) => ({ ...list, cardCount: cards.length })),
  };
}

/** `listStatuses` has one status for each list of the preview, in its order. Without it the guess applies. */
export function convertBoard(trelloExport: TrelloExport, listStatuses?: TaskStatus[]): BoardDraft {
  const checklistsByCardId = groupByKey(trelloExport.checklists, (checklist) => checklist.idCard);
  const commentsByCardId = groupByKey(trelloExport.actions, (comment) => comment.data.card?.id);
  const tasks = listOpenLists(trelloExport, listStatuses).flatMap(({ status, cards }) =>
    cards.map((card) =>
      convertCard({
        card,
        status,
        checklists: checklistsByCardId.get(card.id) ?? [],
        comments: commentsByCardId.get(card.id) ?? [],
      }),
    ),
  );

  const childRowCount = tasks.reduce((sum, task) => sum + task.checklistItems.length + task.comments.length, 0);
  assertRecordCount('checklist items and comments on its cards', childRowCount, MAX_CHILD_ROW_COUNT);

  const name = fitBoardName(trelloExport);
  const warnings = [...listSkippedCardWarnings(trelloExport), ...listCardWarnings(tasks)];
  if (name.overflow !== null) {
    warnings.push(`The board’s name was shortened to “${name.text}”.`);
  }
  return { name: name.text, tasks, warnings };
}
