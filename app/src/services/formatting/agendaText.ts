import {
  countMinutesBetween,
  isTaskOverdue,
  MINUTES_PER_HOUR,
  type AgendaEventItem,
  type AgendaItem,
  type AgendaTask,
  type EventDaySpan,
} from '@weeklane/domain';
import { REMINDER_LABELS } from '../../config/eventLabels';
import type { DateFormatter } from './DateFormatter';
import { formatCount } from './formatCount';
import { formatDuration } from './formatDuration';

const COUNTDOWN_MINUTES = 2 * MINUTES_PER_HOUR;
const DETAIL_SEPARATOR = ' · ';

/** ["2 events", "1 task"], without a kind that has no items. */
export function listItemCounts(items: readonly AgendaItem[]): string[] {
  const taskCount = items.filter((item) => item.kind === 'deadline').length;
  const countsByNoun = { event: items.length - taskCount, task: taskCount };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
}

/** "10:00 – 10:30", "From 23:00", "Until 1:00" or "All day". */
function formatSpanTimes({ startMinute, endMinute }: EventDaySpan, formatter: DateFormatter): string {
  if (startMinute === null) {
    return endMinute === null ? 'All day' : `Until ${formatter.formatMinuteOfDay(endMinute)}`;
  }
  const startText = formatter.formatMinuteOfDay(startMinute);
  return endMinute === null ? `From ${startText}` : `${startText} – ${formatter.formatMinuteOfDay(endMinute)}`;
}

function formatDayNumber({ dayNumber, dayCount }: EventDaySpan): string | null {
  return dayCount > 1 ? `Day ${dayNumber} of ${dayCount}` : null;
}

/** "In 19 min" shortly before a timed event of one day, "Now" during it, and otherwise null. */
function formatCountdown({ occurrence, span }: AgendaEventItem, now: string): string | null {
  if (occurrence.allDay || span.dayCount > 1 || occurrence.end <= now) {
    return null;
  }
  const minutesUntilStart = Math.ceil(countMinutesBetween(now, occurrence.start));
  if (minutesUntilStart <= 0) {
    return 'Now';
  }
  return minutesUntilStart <= COUNTDOWN_MINUTES ? `In ${formatDuration(minutesUntilStart)}` : null;
}

/** "10:00 – 10:30" or "From 23:00 · Day 1 of 2". */
export function formatEventSpan(span: EventDaySpan, formatter: DateFormatter): string {
  return [formatSpanTimes(span, formatter), formatDayNumber(span)].filter(Boolean).join(DETAIL_SEPARATOR);
}

/** The countdown or day number, then the first line of the notes or else the reminder. Empty when there is neither. */
export function formatEventDetail(item: AgendaEventItem, now: string): string {
  const { notes, reminderMin } = item.occurrence;
  const reminderText = reminderMin === null ? null : `Reminder ${REMINDER_LABELS[reminderMin]}`;
  const parts = [formatCountdown(item, now), formatDayNumber(item.span), notes?.split('\n')[0] ?? reminderText];
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** The screen-reader label of an event: "Dentist, 15:00 – 16:00". */
export function describeEventItem({ occurrence, span }: AgendaEventItem, formatter: DateFormatter): string {
  return [occurrence.title, formatSpanTimes(span, formatter), formatDayNumber(span)].filter(Boolean).join(', ');
}

/** The screen-reader label of a task: "Send draft, Client A, due 12 Jan 17:00, overdue, assigned to Jon O.". */
export function describeAgendaTask(agendaTask: AgendaTask, now: string, formatter: DateFormatter): string {
  const { task, board, assignee, due } = agendaTask;
  const parts = [
    task.title,
    board.name,
    due && `due ${formatter.formatShortDate(due.date)} ${formatter.formatMinuteOfDay(due.minuteOfDay)}`,
    isTaskOverdue(task, now) && 'overdue',
    task.status === 'done' && 'done',
    assignee && `assigned to ${assignee.displayName}`,
  ];
  return parts.filter(Boolean).join(', ');
}
