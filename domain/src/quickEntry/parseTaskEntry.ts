import { getInitialDueDateTime } from '../tasks/dueDates';
import type { TaskPriority } from '../tasks/taskSchemas';
import { addDaysToDate } from '../time/localDates';
import { toInstant, toLocalDateTime } from '../time/timeZones';
import type { EntryContext } from './EntryContext';
import { findScheduleToken, type EntrySchedule } from './findScheduleToken';
import { findAssigneeToken, findPriorityToken, type Assignee } from './taskTokens';
import { maskIgnoredPhrases, maskSpans, removeSpans, type Token } from './textSpans';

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
function resolveDueAt(schedule: EntrySchedule, { now, timeZone }: EntryContext): string {
  const localNow = toLocalDateTime(now, timeZone);
  const minuteOfDay = schedule.minuteOfDay ?? getInitialDueDateTime(null, localNow.date, timeZone).minuteOfDay;
  const date = schedule.date ?? addDaysToDate(localNow.date, minuteOfDay > localNow.minuteOfDay ? 0 : 1);
  return toInstant({ date, minuteOfDay }, timeZone);
}

/** Parses "Send draft fri @mira !high". If no title would remain, the whole of `text` is the title. */
export function parseTaskEntry(text: string, context: TaskEntryContext): ParsedTaskEntry {
  const activeText = maskIgnoredPhrases(text, context.ignoredPhrases);
  const assignee = findAssigneeToken(activeText, context.members, context.userId);
  const priority = findPriorityToken(maskSpans(activeText, assignee?.spans ?? []));
  const prefixedSpans = [assignee, priority].flatMap((token) => token?.spans ?? []);
  const schedule = findScheduleToken(maskSpans(activeText, prefixedSpans), context);

  const title = removeSpans(text, [...prefixedSpans, ...(schedule?.spans ?? [])]);
  if (title === '') {
    return { title: text.trim() };
  }
  return {
    title,
    assignee,
    priority,
    dueAt: schedule && { ...schedule, value: resolveDueAt(schedule.value, context) },
  };
}
