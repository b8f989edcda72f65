import { ROW_LIMITS } from '@weeklane/domain';
import { fitText } from '../importText';
import type { TrelloExport } from './parseTrelloExport';

const MAX_QUOTED_TITLE_COUNT = 2;
const MAX_QUOTED_TITLE_LENGTH = 40;

/** `cards` names the affected cards. Omissions come before changes. */
const CARD_WARNINGS = {
  missingComments: (cards: string) =>
    `Older comments on ${cards} aren’t in the file: Trello exports only a board’s last 1,000 actions.`,
  excessComments: (cards: string) =>
    `The oldest comments on ${cards} were left out: a task holds ${ROW_LIMITS.commentsPerTask}.`,
  excessChecklistItems: (cards: string) =>
    `The last checklist items on ${cards} were left out: a task holds ${ROW_LIMITS.checklistItemsPerTask}.`,
  invalidDueDate: (cards: string) => `The due date of ${cards} couldn’t be read and was left out.`,
  startDate: (cards: string) => `The start date of ${cards} was left out: tasks have only a due date.`,
  customFields: (cards: string) => `Custom fields on ${cards} were left out: tasks don’t have them.`,
  uploadedFiles: (cards: string) => `Files attached to ${cards} stay in Trello. Their links are in the description.`,
  members: (cards: string) => `Trello members on ${cards} weren’t carried over. Invite your team, then reassign.`,
  completedOutsideDone: (cards: string) =>
    `Trello’s “complete” mark on ${cards} was left out: only tasks in Done count as complete.`,
  missingTitle: (cards: string) => `The title was missing on ${cards}.`,
  longTitle: (cards: string) => `The title of ${cards} was shortened. The full title is in the description.`,
  longDescription: (cards: string) => `The description of ${cards} was shortened. The rest is in the comments.`,
  longChecklistItem: (cards: string) =>
    `Long checklist items on ${cards} were shortened. The full text is in the description.`,
  longComment: (cards: string) => `Long comments on ${cards} were split into several.`,
};

export type CardWarningFlags = Record<keyof typeof CARD_WARNINGS, boolean>;

interface FlaggedTask {
  fields: { title: string };
  warningFlags: Record<string, boolean>;
}

const listFormat = new Intl.ListFormat('en-GB');

function formatCardCount(cardCount: number, adjective: string): string {
  return `${cardCount.toLocaleString('en-GB')} ${adjective} ${cardCount === 1 ? 'card' : 'cards'}`;
}

/** Returns, for example, "“Logo”, “Brief” and 3 more cards". */
function formatCardTitles(titles: string[]): string {
  const quotedTitles = titles
    .slice(0, MAX_QUOTED_TITLE_COUNT)
    .map((title) => `“${fitText(title, MAX_QUOTED_TITLE_LENGTH).text}”`);
  const remainingCount = titles.length - quotedTitles.length;
  return listFormat.format(
    remainingCount > 0 ? [...quotedTitles, formatCardCount(remainingCount, 'more')] : quotedTitles,
  );
}

/** Returns one warning for each flag that is set on any task. */
export function listCardWarnings(tasks: FlaggedTask[]): string[] {
  return Object.entries(CARD_WARNINGS).flatMap(([flagName, formatWarning]) => {
    const titles = tasks.filter((task) => task.warningFlags[flagName]).map((task) => task.fields.title);
    return titles.length > 0 ? [formatWarning(formatCardTitles(titles))] : [];
  });
}

export function listSkippedCardWarnings({ lists, cards }: TrelloExport): string[] {
  const listsById = new Map(lists.map((list) => [list.id, list]));
  const archivedCount = cards.filter((card) => card.closed || listsById.get(card.idList)?.closed).length;
  const unlistedCount = cards.filter((card) => !card.closed && !listsById.has(card.idList)).length;
  const warnings: string[] = [];
  if (archivedCount > 0) {
    warnings.push(
      `${formatCardCount(archivedCount, 'archived')} stayed behind: only open cards in open lists come in.`,
    );
  }
  if (unlistedCount > 0) {
    warnings.push(`${formatCardCount(unlistedCount, 'open')} stayed behind: the list isn’t in the file.`);
  }
  return warnings;
}
