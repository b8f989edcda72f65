import { DEFAULT_DUE_MINUTE_OF_DAY, getDefaultDueDateTime } from '../tasks/dueDates';
import type { TaskPriority } from '../tasks/taskSchemas';
import { addDaysToDate } from '../time/localDates';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../time/timeZones';
import type { EntryContext } from './EntryContext';
import { maskIgnoredPhrases, maskSpans, removeSpans, type Token } from './textSpans';
import { findScheduleToken, type EntrySchedule } from './tokens/findScheduleToken';
import { findAssigneeToken, findPriorityToken, type Assignee } from './tokens/taskTokens';

export interface TaskEntryContext extends EntryContext {
  /** The board's current members. */
  members: readonly Assignee[];
  /** The user that "@me" refers to. */
  userId: string;
}

export interface ParsedTaskEntry {
  title: string;
  dueAt?: Token<string>;
  assignee?: Token<Assignee>;
  priority?: Token<TaskPriority>;
}

/** A date without a time takes the default due time. A time without a date is its next occurrence. */
function resolveDueDateTime({ date, minuteOfDay }: EntrySchedule, localNow: LocalDateTime): LocalDateTime {
  if (minuteOfDay === undefined) {
    return getDefaultDueDateTime(date ?? localNow.date, localNow);
  }
  return { date: date ?? addDaysToDate(localNow.date, minuteOfDay > localNow.minuteOfDay ? 0 : 1), minuteOfDay };
}

function findDueAtToken(text: string, context: EntryContext): Token<string> | undefined {
  const { now, timeZone } = context;
  const schedule = findScheduleToken(text, context, DEFAULT_DUE_MINUTE_OF_DAY);
  if (!schedule) {
    return undefined;
  }
  const dueDateTime = resolveDueDateTime(schedule.value, toLocalDateTime(now, timeZone));
  return { value: toInstant(dueDateTime, timeZone), spans: schedule.spans };
}

/** Parses "Send draft fri @mira !high". If no title would remain, the whole of `text` is the title. */
export function parseTaskEntry(text: string, context: TaskEntryContext): ParsedTaskEntry {
  const activeText = maskIgnoredPhrases(text, context.ignoredPhrases);
  const assignee = findAssigneeToken(activeText, context.members, context.userId);
  const priority = findPriorityToken(maskSpans(activeText, assignee?.spans ?? []));
  const prefixedSpans = [assignee, priority].flatMap((token) => token?.spans ?? []);
  const dueAt = findDueAtToken(maskSpans(activeText, prefixedSpans), context);

  const title = removeSpans(text, [...prefixedSpans, ...(dueAt?.spans ?? [])]);
  return title === '' ? { title: text.trim() } : { title, dueAt, assignee, priority };
}
