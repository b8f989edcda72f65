import { DomainError, isSameSubscription, type PlanClaim, type Subscription } from '@weeklane/domain';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction, type SyncTransaction } from '../sync/SyncTransaction';
import { getUser, lockUser, saveUser } from '../users/accounts';

/** Drops `proExpiresAt` when `plan` is free. */
export async function saveSubscription(
  transaction: SyncTransaction,
  userId: string,
  { plan, proExpiresAt }: Subscription,
): Promise<Subscription> {
  const subscription = { plan, proExpiresAt: plan === 'pro' ? proExpiresAt : null };
  const user = await lockUser(transaction, userId);
  saveUser(transaction, { ...user, ...subscription });
  return subscription;
}

/** A claim that changes the stored subscription, a downgrade included, must pass the PurchaseVerifier. */
export async function applyPlanClaim(context: ServerContext, userId: string, claim: PlanClaim): Promise<Subscription> {
  const { plan, proExpiresAt } = claim;
  if (isSameSubscription(claim, await getUser(context.database, userId))) {
    return { plan, proExpiresAt };
  }
  if (!(await context.purchaseVerifier.verifyClaim(userId, claim))) {
    throw new DomainError(403, 'purchase_not_verified', `Cannot verify plan=${plan} proExpiresAt=${proExpiresAt}`);
  }
  return runSyncTransaction(context, (transaction) => saveSubscription(transaction, userId, claim));
}
