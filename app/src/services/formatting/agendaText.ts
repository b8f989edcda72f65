import {
  countMinutesBetween,
  getEventDateRange,
  isTaskOverdue,
  MINUTES_PER_HOUR,
  toLocalDate,
  type AgendaItem,
  type AgendaOccurrenceItem,
  type AgendaTask,
  type EventDaySpan,
  type EventTimes,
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

export function formatDayNumber({ dayNumber, dayCount }: EventDaySpan): string | null {
  return dayCount > 1 ? `Day ${dayNumber} of ${dayCount}` : null;
}

/** "In 19 min" shortly before a timed event of one day, "Now" during it, and otherwise null. */
function formatCountdown({ occurrence, span }: AgendaOccurrenceItem, now: string): string | null {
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

/** The two lines that state all of an event's times: "Tuesday 12 January" and "15:00 – 16:00". */
export function formatEventTimes(
  times: EventTimes,
  timeZone: string,
  formatter: DateFormatter,
): { label: string; detail: string } {
  const { firstDate, lastDate } = getEventDateRange(times, timeZone);
  const startDateText = formatter.formatLongDate(firstDate);
  if (times.allDay) {
    const detail = firstDate === lastDate ? 'All day' : `All day, until ${formatter.formatLongDate(lastDate)}`;
    return { label: startDateText, detail };
  }
  const startTimeText = formatter.formatTime(times.start);
  const endTimeText = formatter.formatTime(times.end);
  if (firstDate === lastDate) {
    return { label: startDateText, detail: `${startTimeText} – ${endTimeText}` };
  }
  const endDateText = formatter.formatLongDate(toLocalDate(times.end, timeZone));
  return { label: `${startDateText}, ${startTimeText}`, detail: `Until ${endDateText}, ${endTimeText}` };
}

/** The location of a device event. For any other event, the first line of its notes or else its reminder. */
function formatEventExcerpt(item: AgendaOccurrenceItem): string | null {
  if (item.kind === 'deviceEvent') {
    return item.occurrence.location?.split('\n')[0] ?? null;
  }
  const { notes, reminderMin } = item.occurrence;
  return notes?.split('\n')[0] ?? (reminderMin === null ? null : `Reminder ${REMINDER_LABELS[reminderMin]}`);
}

/** The countdown or day number, then the excerpt. Empty when there is neither. */
export function formatEventDetail(item: AgendaOccurrenceItem, now: string): string {
  const parts = [formatCountdown(item, now), formatDayNumber(item.span), formatEventExcerpt(item)];
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** The screen-reader label of an event: "Dentist, 15:00 – 16:00". */
export function describeEventItem({ occurrence, span }: AgendaOccurrenceItem, formatter: DateFormatter): string {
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
