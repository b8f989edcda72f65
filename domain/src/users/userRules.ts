import { mergeFields } from '../sync/mergeFields';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { RuleContext, RuleResult } from '../sync/rules';
import { buildProfileWrites } from './profileWrites';
import { requireUserRow } from './requireUserRow';

export function updateUser({ data, actorId, writeTime }: RuleContext, changes: MutationArgs['updateUser']): RuleResult {
  const user = requireUserRow(data.users.get(actorId), actorId);
  const { row, supersededFields } = mergeFields(user, changes, writeTime);
  const hasProfile = user.hasProfile || changes.displayName !== undefined;
  return { writes: buildProfileWrites(data, { ...row, hasProfile }), supersededFields };
}

export function updateNotificationPrefs(
  { data, actorId, writeTime }: RuleContext,
  changes: MutationArgs['updateNotificationPrefs'],
): RuleResult {
  const prefs = requireUserRow(data.notificationPrefs.get(actorId), actorId);
  const { row, supersededFields } = mergeFields(prefs, changes, writeTime);
  return { writes: [{ operation: 'update', collection: 'notificationPrefs', row }], supersededFields };
}
