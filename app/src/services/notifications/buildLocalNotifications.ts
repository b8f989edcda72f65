import { toLocalDate, type InboxEntry, type UpcomingAlert } from '@weeklane/domain';
import { DateFormatter, type DateFormatterOptions } from '../formatting/DateFormatter';
import type { LocalNotification } from './LocalNotificationService';
import { describeDeadline, describeInboxEntry, describeOccurrence, type TextContext } from './notificationText';

export type FormatOptions = Omit<DateFormatterOptions, 'today'>;

/** Words such as "tomorrow" are relative to `triggerAt`, the time at which the text is shown. */
function createTextContext(options: FormatOptions, triggerAt: string): TextContext {
  const today = toLocalDate(triggerAt, options.timeZone);
  return { timeZone: options.timeZone, formatter: new DateFormatter({ ...options, today }) };
}

function buildTaskContent(
  { task, board, comment }: Pick<InboxEntry, 'task' | 'board' | 'comment'>,
  description: string,
): Pick<LocalNotification, 'title' | 'body' | 'target'> {
  const target = {
    kind: 'task',
    boardId: board.id,
    taskId: task.id,
    ...(comment && { commentId: comment.id }),
  } as const;
  return { title: task.title, body: `${description} · ${board.name}`, target };
}

export function buildAlertNotification(alert: UpcomingAlert, options: FormatOptions): LocalNotification {
  const { id, triggerAt } = alert;
  const textContext = createTextContext(options, triggerAt);
  if (alert.kind === 'dueSoon') {
    return { id, triggerAt, ...buildTaskContent(alert.deadline, describeDeadline(alert.deadline.dueAt, textContext)) };
  }
  const { occurrence } = alert;
  const body = describeOccurrence(occurrence, textContext);
  const { id: eventId, title, originalStart } = occurrence;
  return { id, triggerAt, title, body, target: { kind: 'event', eventId, ...(originalStart && { originalStart }) } };
}

export function buildInboxNotification(entry: InboxEntry, options: FormatOptions, now: string): LocalNotification {
  const description = describeInboxEntry(entry, createTextContext(options, now));
  return { id: entry.notification.id, triggerAt: now, ...buildTaskContent(entry, description) };
}
