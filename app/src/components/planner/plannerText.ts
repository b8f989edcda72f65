import { countDaysBetween, DAYS_PER_WEEK, toLocalDate, type InstantRange, type TaskRisk } from '@weeklane/domain';
import type { AccountTime } from '../../context/TimeContext';
import { formatDuration } from '../../services/formatting/formatDuration';
import { quoteTitle } from '../../services/formatting/quoteTitle';

const MAX_QUOTED_TITLE_LENGTH = 50;

/** "9:00 – 12:00". */
export function formatSlotTimes({ start, end }: InstantRange, { formatter }: AccountTime): string {
  return `${formatter.formatTime(start)} – ${formatter.formatTime(end)}`;
}

/** "Thu 9:00 – 12:00". */
export function formatSlot(slot: InstantRange, accountTime: AccountTime): string {
  const { formatter, timeZone } = accountTime;
  return `${formatter.formatRelativeDate(toLocalDate(slot.start, timeZone))} ${formatSlotTimes(slot, accountTime)}`;
}

/** For use inside a sentence: "17:00 today", "Wednesday 17:00" within six days, otherwise "29 Jan 17:00". */
export function formatDeadline(dueAt: string, { formatter, timeZone, today }: AccountTime): string {
  const date = toLocalDate(dueAt, timeZone);
  const dayCount = countDaysBetween(today, date);
  const time = formatter.formatTime(dueAt);
  if (dayCount === 0) {
    return `${time} today`;
  }
  const isWithinWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
  return `${isWithinWeek ? formatter.formatWeekday(date) : formatter.formatShortDate(date)} ${time}`;
}

export function describeRisk(
  { task, remainingMinutes, missingMinutes, dueAt }: TaskRisk,
  isOverdue: boolean,
  accountTime: AccountTime,
): { title: string; message: string } {
  const quotedTitle = quoteTitle(task.title, MAX_QUOTED_TITLE_LENGTH);
  const hasBlocks = remainingMinutes !== task.estimateMinutes;
  const neededText = `It needs ${hasBlocks ? 'another ' : ''}${formatDuration(remainingMinutes)}`;
  const deadlineText = formatDeadline(dueAt, accountTime);
  if (isOverdue) {
    return {
      title: `${quotedTitle} is overdue`,
      message: `${neededText} and was due ${deadlineText}. Set a new deadline to plan it.`,
    };
  }
  const freeMinutes = remainingMinutes - missingMinutes;
  const freeText = freeMinutes === 0 ? 'no free time left' : `${formatDuration(freeMinutes)} free`;
  return {
    title: `${quotedTitle} is ${formatDuration(missingMinutes)} short`,
    message: `${neededText} and you have ${freeText} before ${deadlineText}.`,
  };
}
