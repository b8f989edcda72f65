import type { Dataset } from '../sync/Dataset';
import type { RowWrite } from '../sync/rules';
import type { User } from './userSchemas';

/** Writes `user`, and copies a changed name or avatar to the user's current `members` rows. */
export function buildProfileWrites(data: Dataset, user: User): RowWrite[] {
  const { displayName, avatarUrl } = user;
  const memberWrites = data.members
    .listBy('userId', user.id)
    .filter((member) => member.leftAt === null)
    .filter((member) => member.displayName !== displayName || member.avatarUrl !== avatarUrl)
    .map((member): RowWrite => ({
      operation: 'update',
      collection: 'members',
      row: { ...member, displayName, avatarUrl },
    }));
  return [{ operation: 'update', collection: 'users', row: user }, ...memberWrites];
}
