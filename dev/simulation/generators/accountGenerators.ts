import type { notificationArgsSchemas, userArgsSchemas } from '@weeklane/domain';
import type { MutationGenerators } from './MutationGenerators';

export const accountGenerators: MutationGenerators<
  keyof typeof userArgsSchemas | keyof typeof notificationArgsSchemas
> = {
  updateUser: ({ pickOne, text }) => pickOne([{ displayName: text }, { timeZone: pickOne(['UTC', 'Asia/Kolkata']) }]),
  updateNotificationPrefs: ({ pickOne }) => ({
    statusChange: pickOne([true, false]),
    dueSoon: pickOne([true, undefined]),
  }),
  markNotificationsRead: ({ data, pickOne }) => {
    const notification = pickOne(data.notifications.listAll());
    return notification && { notificationIds: [notification.id] };
  },
};
