import {
  addMinutesToInstant,
  listInboxEntries,
  listUnreadNotifications,
  listUpcomingAlerts,
  MINUTES_PER_DAY,
  type Dataset,
} from '@weeklane/domain';
import { z } from 'zod';
import {
  buildAlertNotification,
  buildInboxNotification,
  type FormatOptions,
} from '../../services/notifications/buildLocalNotifications';
import type { LocalNotification } from '../../services/notifications/LocalNotificationService';

/** How long a triggered due-soon alert stays in the log while its inbox row has not been synced. */
const TRIGGERED_ALERT_RETENTION_MINUTES = 30 * MINUTES_PER_DAY;

/** The trigger time, by id, of each task notification that this device has presented or scheduled. */
export const notificationLogSchema = z.record(z.string(), z.string());
export type NotificationLog = z.output<typeof notificationLogSchema>;

interface PlanInput {
  data: Dataset;
  userId: string;
  now: string;
  formatOptions: FormatOptions;
  hasPermission: boolean;
  /** Null after the first download, whose inbox rows are logged without being presented. */
  log: NotificationLog | null;
}

interface NotificationPlan {
  /** The complete set that must be scheduled. */
  scheduledNotifications: LocalNotification[];
  /** Inbox rows to present now, oldest first. */
  newNotifications: LocalNotification[];
  nextLog: NotificationLog;
}

function createInitialLog(data: Dataset): NotificationLog {
  return Object.fromEntries(listUnreadNotifications(data).map(({ id, createdAt }) => [id, createdAt]));
}

/** Keeps unread rows and triggered alerts. A cancelled alert is dropped, so that its inbox row can be presented. */
function pruneLog(log: NotificationLog, { data, now }: PlanInput): NotificationLog {
  const retentionStart = addMinutesToInstant(now, -TRIGGERED_ALERT_RETENTION_MINUTES);
  const retainedEntries = Object.entries(log).filter(([id, triggerAt]) => {
    const inboxRow = data.notifications.get(id);
    return inboxRow ? inboxRow.readAt === null : triggerAt > retentionStart && triggerAt <= now;
  });
  return Object.fromEntries(retainedEntries);
}

/** Without permission, new inbox rows are still logged, so that granting it later presents no backlog. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { data, userId, now, formatOptions, hasPermission, log } = input;
  const nextLog = log ? pruneLog(log, input) : createInitialLog(data);

  const alerts = hasPermission ? listUpcomingAlerts(data, { userId, now, timeZone: formatOptions.timeZone }) : [];
  for (const { id, triggerAt } of alerts.filter((alert) => alert.kind === 'dueSoon')) {
    nextLog[id] = triggerAt;
  }

  const newNotifications = listInboxEntries(data)
    .filter(({ notification }) => notification.readAt === null && !(notification.id in nextLog))
    .map((entry) => buildInboxNotification(entry, formatOptions, now))
    .reverse();
  for (const { id, triggerAt } of newNotifications) {
    nextLog[id] = triggerAt;
  }

  return {
    scheduledNotifications: alerts.map((alert) => buildAlertNotification(alert, formatOptions)),
    newNotifications: hasPermission ? newNotifications : [],
    nextLog,
  };
}

/** True for a presented notification that was read on any device, or whose target no longer exists. */
export function isNotificationObsolete(data: Dataset, { id, target }: LocalNotification): boolean {
  if (target.kind === 'event') {
    return !data.events.get(target.eventId);
  }
  const isCommentDeleted = target.commentId !== undefined && !data.comments.get(target.commentId);
  return !data.tasks.get(target.taskId) || isCommentDeleted || Boolean(data.notifications.get(id)?.readAt);
}
