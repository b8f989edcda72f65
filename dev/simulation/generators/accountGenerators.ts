import { DEFAULT_WORKING_HOURS, type notificationArgsSchemas, type userArgsSchemas } from '@weeklane/domain';
import type { MutationGenerators } from './MutationGenerators';

const WEEKEND_WORKING_HOURS = { ...DEFAULT_WORKING_HOURS, weekdays: [6, 7] };

export const accountGenerators: MutationGenerators<
  keyof typeof userArgsSchemas | keyof typeof notificationArgsSchemas
> = {
  updateUser: ({ pickOne, text }) =>
    pickOne([
      { displayName: text },
      { timeZone: pickOne(['UTC', 'Asia/Kolkata']) },
      { workingHours: pickOne([DEFAULT_WORKING_HOURS, WEEKEND_WORKING_HOURS]) },
    ]),
  updateNotificationPrefs: ({ pickOne }) => ({
    statusChange: pickOne([true, false]),
    dueSoon: pickOne([true, undefined]),
  }),
  markNotificationsRead: ({ data, pickOne }) => {
    const notification = pickOne(data.notifications.listAll());
    return notification && { notificationIds: [notification.id] };
  },
};
