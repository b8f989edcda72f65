import { taskStatusSchema, toExcerpt, toLocalDate, type EventOccurrence, type InboxEntry } from '@weeklane/domain';
import { STATUS_LABELS } from '../../config/taskLabels';
import type { DateFormatter } from '../formatting/DateFormatter';

export interface TextContext {
  formatter: DateFormatter;
  timeZone: string;
}

const MAX_COMMENT_EXCERPT_LENGTH = 100;

/** "Due tomorrow at 12:00". */
export function describeDeadline(dueAt: string, { formatter, timeZone }: TextContext): string {
  const date = toLocalDate(dueAt, timeZone);
  const dayText = formatter.findRelativeDayName(date)?.toLowerCase() ?? formatter.formatShortDate(date);
  return `Due ${dayText} at ${formatter.formatTime(dueAt)}`;
}

/** "Today, 15:00" or "Tomorrow, all day". */
export function describeOccurrence({ allDay, start }: EventOccurrence, { formatter }: TextContext): string {
  return allDay ? `${formatter.formatRelativeDate(start)}, all day` : formatter.formatRelativeDateTime(start);
}

/** The sentence shown with the task's title, such as "Jon O. moved this to Review". */
export function describeInboxEntry({ notification, actor, comment }: InboxEntry, context: TextContext): string {
  const actorName = actor?.displayName ?? 'Someone';
  const excerpt = toExcerpt(comment?.displayText ?? '', MAX_COMMENT_EXCERPT_LENGTH);
  switch (notification.kind) {
    case 'assigned':
      return `${actorName} assigned this to you`;
    case 'dueSoon':
      return notification.value === null ? 'Due soon' : describeDeadline(notification.value, context);
    case 'statusChange':
      return `${actorName} moved this to ${STATUS_LABELS[taskStatusSchema.parse(notification.value)]}`;
    case 'comment':
      return `${actorName} commented: “${excerpt}”`;
    case 'mention':
      return `${actorName} mentioned you: “${excerpt}”`;
  }
}
