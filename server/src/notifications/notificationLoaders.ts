import type { notificationArgsSchemas } from '@weeklane/domain';
import { sql } from 'kysely';
import type { MutationLoaders } from '../sync/MutationLoaders';

export const notificationLoaders: MutationLoaders<keyof typeof notificationArgsSchemas> = {
  async markNotificationsRead(transaction, actorId, { notificationIds }) {
    await transaction.lockUsers([actorId]);
    await transaction.loadRows({ notifications: sql`id = any(${notificationIds})` });
  },
};
