import { z } from 'zod';

/** `undetermined` means that the system would still show its permission prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export const localNotificationSchema = z.object({
  /** With a task target, this is also the id of the inbox row. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  triggerAt: z.string(),
  /** What a tap opens. */
  target: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('event'), eventId: z.string(), originalStart: z.string().optional() }),
    z.object({ kind: z.literal('task'), boardId: z.string(), taskId: z.string(), commentId: z.string().optional() }),
  ]),
});
export type LocalNotification = z.output<typeof localNotificationSchema>;

/** The operating system's notifications. */
export interface LocalNotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledNotifications(): Promise<LocalNotification[]>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listPresentedNotifications(): Promise<LocalNotification[]>;
  /** Shows the notification immediately, regardless of `triggerAt`. */
  presentNotification(notification: LocalNotification): Promise<void>;
  /** Removes a presented notification from the system's list. */
  dismissNotification(id: string): Promise<void>;
  /** Cancels every scheduled notification, dismisses every presented one, and drops an unhandled tap. */
  clearNotifications(): Promise<void>;
  /** Also reports, once, a tap that precedes the subscription, as on a cold start. Returns an unsubscribe function. */
  onTap(handler: (notification: LocalNotification) => void): () => void;
}
