import type { MutationArgs } from '../sync/mutationSchemas';
import type { RowWrite, RuleContext, RuleResult } from '../sync/rules';

/** Ignores an id that is unknown or already read. */
export function markNotificationsRead(
  { data, actorId, writeTime }: RuleContext,
  { notificationIds }: MutationArgs['markNotificationsRead'],
): RuleResult {
  const writes = notificationIds.flatMap((id): RowWrite[] => {
    const notification = data.notifications.get(id);
    if (notification?.userId !== actorId || notification.readAt !== null) {
      return [];
    }
    return [{ operation: 'update', collection: 'notifications', row: { ...notification, readAt: writeTime } }];
  });
  return { writes };
}
