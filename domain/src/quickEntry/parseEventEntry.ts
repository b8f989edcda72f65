import type { EntryContext } from './EntryContext';
import { maskIgnoredPhrases, maskSpans, removeSpans, sortSpans, type TextSpan, type Token } from './textSpans';
import { findScheduleToken, type EntrySchedule } from './tokens/findScheduleToken';
import { findDurationToken } from './tokens/timeTokens';

export interface ParsedEventEntry extends Pick<EntrySchedule, 'date' | 'minuteOfDay'> {
  title: string;
  /** A number of minutes, or the whole day. */
  duration?: number | 'allDay';
  /** The parts of the text that are not in `title`, in text order. */
  spans: TextSpan[];
}

/** The leading space excludes a title such as "All day breakfast". */
const ALL_DAY_PATTERN = /\s(all[ -]day)(?=[.,]?(\s|$))/i;

function findAllDayToken(text: string): Token<'allDay'> | undefined {
  const match = ALL_DAY_PATTERN.exec(text);
  return match?.[1] ? { value: 'allDay', spans: [{ index: match.index + 1, text: match[1] }] } : undefined;
}

/** Parses "Dentist tomorrow 3pm for 45 min". If no title would remain, the whole of `text` is the title. */
export function parseEventEntry(text: string, context: EntryContext): ParsedEventEntry {
  const activeText = maskIgnoredPhrases(text, context.ignoredPhrases);
  const duration = findAllDayToken(activeText) ?? findDurationToken(activeText);
  const schedule = findScheduleToken(maskSpans(activeText, duration?.spans ?? []), context);
  const spans = sortSpans([schedule, duration].flatMap((token) => token?.spans ?? []));

  const title = removeSpans(text, spans);
  if (title === '') {
    return { title: text.trim(), spans: [] };
  }
  const { date, minuteOfDay, durationMinutes } = schedule?.value ?? {};
  return { title, date, minuteOfDay, duration: durationMinutes ?? duration?.value, spans };
}
