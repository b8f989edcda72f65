import { countCharacters, MAX_TASK_DESCRIPTION_LENGTH } from '@weeklane/domain';
import { fitText } from '../importText';
import type { TrelloCard } from './parseTrelloExport';

const PARAGRAPH_SEPARATOR = '\n\n';
const RESERVED_FOOTER_LENGTH = MAX_TASK_DESCRIPTION_LENGTH / 2;

interface ShortenedFields {
  isTitleShortened: boolean;
  longItemTexts: string[];
}

interface Description {
  text: string;
  /** What did not fit in `text`. */
  overflows: string[];
}

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join(PARAGRAPH_SEPARATOR);
}

function formatSection(heading: string, lines: string[]): string {
  return lines.length > 0 ? [heading, ...lines].join('\n') : '';
}

function buildFooter({ labels, attachments }: TrelloCard, longItemTexts: string[]): string {
  // A label without a name is known by its color, such as `green_dark`.
  const labelNames = labels.map(({ name, color }) => name || color.replace('_', ' ')).filter(Boolean);
  const links = attachments
    .filter(({ url }) => url)
    .map(({ name, url }) => (name && name !== url ? `${name}: ${url}` : url));
  return joinParagraphs([
    labelNames.length > 0 ? `Labels: ${labelNames.join(', ')}` : '',
    formatSection('Attachments:', links),
    formatSection('Checklist items in full:', longItemTexts),
  ]);
}

function calculateRemainingLength(paragraph: string): number {
  return MAX_TASK_DESCRIPTION_LENGTH - (paragraph ? countCharacters(paragraph + PARAGRAPH_SEPARATOR) : 0);
}

/** The card's own text is shortened before the footer, so that a long card keeps its labels and links. */
export function buildDescription(card: TrelloCard, { isTitleShortened, longItemTexts }: ShortenedFields): Description {
  const fullBody = joinParagraphs([isTitleShortened ? card.name : '', card.desc]);
  const maxFooterLength = Math.max(RESERVED_FOOTER_LENGTH, calculateRemainingLength(fullBody));
  const footer = fitText(buildFooter(card, longItemTexts), maxFooterLength);
  const body = fitText(fullBody, Math.max(0, calculateRemainingLength(footer.text)));
  return {
    text: joinParagraphs([body.text, footer.text]),
    overflows: [body.overflow, footer.overflow].filter((overflow) => overflow !== null),
  };
}
