import type { PlanClaim } from '@weeklane/domain';

export interface PurchaseVerifier {
  verifyClaim(userId: string, claim: PlanClaim): Promise<boolean>;
}

/** No store is connected, so no claim can be proven. The operator sets plans with the admin command. */
export const rejectingPurchaseVerifier: PurchaseVerifier = { verifyClaim: () => Promise.resolve(false) };
