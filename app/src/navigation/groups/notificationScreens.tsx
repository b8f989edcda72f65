import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { Stack } from '../Stack';

export type NotificationRoutes = {
  Inbox: undefined;
};

export const notificationScreens = <Stack.Screen name="Inbox" component={InboxScreen} />;
