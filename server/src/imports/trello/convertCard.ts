import {
  compareStrings,
  countCharacters,
  instantSchema,
  MAX_CHECKLIST_TEXT_LENGTH,
  MAX_COMMENT_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  ROW_LIMITS,
  type ChecklistItem,
  type Task,
  type TaskStatus,
} from '@weeklane/domain';
import { fitText, splitText } from '../importText';
import { buildDescription } from './buildDescription';
import type { TrelloCard, TrelloChecklist, TrelloComment } from './parseTrelloExport';
import { sortByTrelloPosition } from './sortByTrelloPosition';
import type { CardWarningFlags } from './trelloWarnings';

export interface CardSource {
  card: TrelloCard;
  status: TaskStatus;
  checklists: TrelloChecklist[];
  comments: TrelloComment[];
}

type ChecklistItemDraft = Pick<ChecklistItem, 'text' | 'done'>;

export interface CommentDraft {
  text: string;
  /** Null stands for the time of the import. */
  createdAt: string | null;
}

export interface TaskDraft {
  fields: Pick<Task, 'title' | 'description' | 'status' | 'dueAt'>;
  cardId: string;
  lastActivityAt: string | null;
  checklistItems: ChecklistItemDraft[];
  /** Oldest first. */
  comments: CommentDraft[];
  warningFlags: CardWarningFlags;
}

/** A task has one checklist, so the items of several checklists get their checklist's name as a prefix. */
function mergeChecklists(checklists: TrelloChecklist[]): ChecklistItemDraft[] {
  return sortByTrelloPosition(checklists).flatMap((checklist) => {
    const prefix = checklists.length > 1 && checklist.name ? `${checklist.name}: ` : '';
    return sortByTrelloPosition(checklist.checkItems)
      .filter((item) => item.name)
      .map((item) => ({ text: prefix + item.name, done: item.state === 'complete' }));
  });
}

/** The original authors have no accounts, so each comment names its author in its text. */
function convertComments(comments: TrelloComment[]): CommentDraft[] {
  return comments
    .filter(({ data }) => data.text)
    .toSorted((left, right) => compareStrings(left.date ?? '', right.date ?? ''))
    .map(({ memberCreator, data, date }) => {
      const authorName = memberCreator?.fullName || memberCreator?.username || 'Trello user';
      return { text: `${authorName} wrote in Trello:\n${data.text}`, createdAt: date };
    });
}

function splitComment(comment: CommentDraft): CommentDraft[] {
  return splitText(comment.text, MAX_COMMENT_LENGTH).map((text) => ({ ...comment, text }));
}

export function convertCard({ card, status, checklists, comments }: CardSource): TaskDraft {
  const title = fitText(card.name.replace(/[\r\n]+/g, ' ') || 'Untitled card', MAX_TASK_TITLE_LENGTH);
  const dueAt = card.due ? (instantSchema.safeParse(card.due).data ?? null) : null;

  const allItems = mergeChecklists(checklists);
  const items = allItems.slice(0, ROW_LIMITS.checklistItemsPerTask);
  const longItemTexts = items
    .map(({ text }) => text)
    .filter((text) => countCharacters(text) > MAX_CHECKLIST_TEXT_LENGTH);

  const description = buildDescription(card, { isTitleShortened: title.overflow !== null, longItemTexts });
  const cardComments = convertComments(comments);
  const overflowComments = description.overflows.map((text) => ({
    text: `Description, continued:\n${text}`,
    createdAt: null,
  }));
  const allComments = [...cardComments, ...overflowComments].flatMap(splitComment);

  return {
    fields: { title: title.text, description: description.text || null, status, dueAt },
    cardId: card.id,
    lastActivityAt: card.dateLastActivity,
    checklistItems: items.map((item) => ({ ...item, text: fitText(item.text, MAX_CHECKLIST_TEXT_LENGTH).text })),
    comments: allComments.slice(-ROW_LIMITS.commentsPerTask),
    warningFlags: {
      missingComments: (card.badges?.comments ?? 0) > comments.length,
      excessComments: allComments.length > ROW_LIMITS.commentsPerTask,
      excessChecklistItems: allItems.length > items.length,
      invalidDueDate: card.due !== '' && dueAt === null,
      startDate: card.start !== '',
      customFields: Boolean(card.customFieldItems?.length),
      uploadedFiles: card.attachments.some((attachment) => attachment.isUpload),
      members: Boolean(card.idMembers?.length),
      completedOutsideDone: Boolean(card.dueComplete) && status !== 'done',
      missingTitle: card.name === '',
      longTitle: title.overflow !== null,
      longDescription: description.overflows.length > 0,
      longChecklistItem: longItemTexts.length > 0,
      longComment: cardComments.some(({ text }) => countCharacters(text) > MAX_COMMENT_LENGTH),
    },
  };
}
