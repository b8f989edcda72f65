import { getEffectivePlan, toLocalDate, type Plan } from '@weeklane/domain';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useCurrentUser } from '../data/useCurrentUser';

interface CurrentPlan {
  /** `free` once Pro has expired. */
  plan: Plan;
  /** The plan and its expiry in the user's words. */
  description: string;
}

export function useCurrentPlan(): CurrentPlan {
  const user = useCurrentUser();
  const { timeZone, formatter } = useAccountTime();
  const plan = getEffectivePlan(user, useNow());

  if (user.proExpiresAt === null) {
    return { plan, description: plan === 'pro' ? 'Pro plan' : 'Free plan' };
  }
  const expiryDate = formatter.formatShortDate(toLocalDate(user.proExpiresAt, timeZone));
  return { plan, description: plan === 'pro' ? `Pro plan until ${expiryDate}` : `Free plan · Pro ended ${expiryDate}` };
}
