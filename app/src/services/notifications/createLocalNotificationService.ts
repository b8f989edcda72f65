import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  localNotificationSchema,
  type LocalNotification,
  type LocalNotificationService,
  type NotificationPermission,
} from './LocalNotificationService';

/** iOS truncates a trigger date to whole seconds, and throws unless the result is in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** A channel's id is the `kind` of its notifications' target. */
const ANDROID_CHANNEL_NAMES: Record<LocalNotification['target']['kind'], string> = {
  event: 'Event reminders',
  task: 'Tasks',
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const importance = Notifications.AndroidImportance.HIGH;
  for (const [channelId, name] of Object.entries(ANDROID_CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, { name, importance });
  }
}

/** Android 13 and later reports the status `denied` before the first prompt, so `canAskAgain` decides. */
function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** `data` holds the whole notification, because iOS does not return the date of a scheduled trigger. */
function toContent(notification: LocalNotification): Notifications.NotificationContentInput {
  return { title: notification.title, body: notification.body, sound: true, data: notification };
}

function parseRequest(request: Notifications.NotificationRequest): LocalNotification | undefined {
  return localNotificationSchema.safeParse(request.content.data).data;
}

function subscribeToTaps(handler: (notification: LocalNotification) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const notification = response && parseRequest(response.notification.request);
    if (notification) {
      Notifications.clearLastNotificationResponse();
      handler(notification);
    }
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createLocalNotificationService(): LocalNotificationService {
  const channelCreation = createAndroidChannels();
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  async function submitRequest(
    notification: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    await channelCreation;
    const content = toContent(notification);
    await Notifications.scheduleNotificationAsync({ identifier: notification.id, content, trigger });
  }

  return {
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      // Android shows no prompt until a channel exists.
      await channelCreation;
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async listScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseRequest(request) ?? []);
    },
    scheduleNotification(notification) {
      return submitRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(Date.parse(notification.triggerAt), Date.now() + MIN_TRIGGER_DELAY_MS),
        channelId: notification.target.kind,
      });
    },
    async listPresentedNotifications() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap(({ request }) => parseRequest(request) ?? []);
    },
    presentNotification(notification) {
      return submitRequest(notification, { channelId: notification.target.kind });
    },
    async clearNotifications() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissNotification: Notifications.dismissNotificationAsync,
    onTap: subscribeToTaps,
  };
}
