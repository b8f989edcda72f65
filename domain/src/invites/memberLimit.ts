import { listCurrentMembers } from '../boards/members';
import { assertPlanLimit, getEffectivePlan } from '../plans/planLimits';
import type { Dataset } from '../sync/Dataset';
import type { User } from '../users/userSchemas';

/** The owner counts as a member. Open invites do not count, so the limit is checked again at redemption. */
export function assertCanAddMember(data: Dataset, boardId: string, owner: User, now: string): void {
  assertPlanLimit('member_limit', getEffectivePlan(owner, now), listCurrentMembers(data, boardId).length + 1);
}
