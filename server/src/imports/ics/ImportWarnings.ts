import { MAX_EVENT_NOTES_LENGTH } from '@weeklane/domain';
import { fitText } from '../importText';

export const UNTITLED_EVENT_TITLE = 'Untitled event';

const MAX_LISTED_TITLE_COUNT = 10;
const MAX_LISTED_TITLE_LENGTH = 40;

const listFormat = new Intl.ListFormat('en-GB');
const numberFormat = new Intl.NumberFormat('en-GB');

/** `events` names one or more events, so no sentence may depend on their number. */
const EVENT_WARNING_FORMATS = {
  unreadable: (events: string) => `Left out ${events}: the dates or other details couldn’t be read.`,
  frequentRule: (events: string) => `Left out ${events}: events can’t repeat by the hour, minute or second.`,
  unsupportedRule: (events: string) => `Left out ${events}: Weeklane can’t follow the repeat pattern.`,
  oversizedSeries: (events: string) =>
    `Left out ${events}: too long to repeat, or with too many added and changed dates.`,
  cancelled: (events: string) => `Left out ${events}: marked as cancelled in the file.`,
  outdated: (events: string) => `Left out an earlier version of ${events}: the file also has a later one.`,
  restored: (events: string) => `Brought back ${events}, which you had deleted.`,
  additionalRule: (events: string) => `Kept only the first repeat pattern of ${events}.`,
  rangeOverride: (events: string) =>
    `A change to “this and following” dates of ${events} was made to the first of those dates only.`,
  unknownZone: (events: string) => `Used your own time zone for ${events}: the one in the file is unknown.`,
  approximateZone: (events: string) =>
    `Used the closest known time zone for ${events}. Check the times after the clocks change.`,
  endBeforeStart: (events: string) => `Moved the end of ${events} to the start: the file has it before the start.`,
  shortenedTitle: (events: string) => `Shortened the title of ${events}. The full title is in the notes.`,
  shortenedNotes: (events: string) =>
    `Shortened the notes of ${events} to ${numberFormat.format(MAX_EVENT_NOTES_LENGTH)} characters.`,
};

type EventWarningKind = keyof typeof EVENT_WARNING_FORMATS;

/** Rejects one event. The rest of the file is still imported. */
export class RejectedEventError extends Error {
  constructor(readonly warningKind: EventWarningKind) {
    super(`The event was rejected with warningKind=${warningKind}`);
  }
}

function formatTitles(titles: string[]): string {
  const listedTitles = [...new Set(titles)].slice(0, MAX_LISTED_TITLE_COUNT);
  const unlistedCount = titles.filter((title) => !listedTitles.includes(title)).length;
  const items = listedTitles.map((title) => `“${fitText(title, MAX_LISTED_TITLE_LENGTH).text}”`);
  return listFormat.format(unlistedCount > 0 ? [...items, `${numberFormat.format(unlistedCount)} more`] : items);
}

/** Collects one sentence for each kind of problem, so that the summary stays short for a file of any size. */
export class ImportWarnings {
  private readonly fileSentences = new Set<string>();
  private readonly titlesByKind = new Map<EventWarningKind, string[]>();

  addFileWarning(sentence: string): void {
    this.fileSentences.add(sentence);
  }

  addEventWarning(kind: EventWarningKind, title: string): void {
    const titles = this.titlesByKind.get(kind) ?? [];
    titles.push(title || UNTITLED_EVENT_TITLE);
    this.titlesByKind.set(kind, titles);
  }

  listSentences(): string[] {
    const eventSentences = [...this.titlesByKind].map(([kind, titles]) =>
      EVENT_WARNING_FORMATS[kind](formatTitles(titles)),
    );
    return [...this.fileSentences, ...eventSentences];
  }
}
