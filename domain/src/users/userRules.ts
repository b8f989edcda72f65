import { DomainError } from '../common/DomainError';
import { mergeFields } from '../sync/mergeFields';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { RuleContext, RuleResult } from '../sync/rules';
import { buildProfileWrites } from './profileWrites';

function createMissingUserError(userId: string): DomainError {
  return new DomainError(404, 'user_not_found', `userId=${userId} does not exist`);
}

export function updateUser({ data, actorId, writeTime }: RuleContext, changes: MutationArgs['updateUser']): RuleResult {
  const user = data.users.get(actorId);
  if (!user) {
    throw createMissingUserError(actorId);
  }
  const { row, supersededFields } = mergeFields(user, changes, writeTime);
  const hasProfile = user.hasProfile || changes.displayName !== undefined;
  return { writes: buildProfileWrites(data, { ...row, hasProfile }), supersededFields };
}

export function updateNotificationPrefs(
  { data, actorId, writeTime }: RuleContext,
  changes: MutationArgs['updateNotificationPrefs'],
): RuleResult {
  const prefs = data.notificationPrefs.get(actorId);
  if (!prefs) {
    throw createMissingUserError(actorId);
  }
  const { row, supersededFields } = mergeFields(prefs, changes, writeTime);
  return { writes: [{ operation: 'update', collection: 'notificationPrefs', row }], supersededFields };
}
