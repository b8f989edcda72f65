import type { PurchaseVerifier } from '@weeklane/server/plans/PurchaseVerifier';

export const fakePurchaseVerifier: PurchaseVerifier = { verifyClaim: () => Promise.resolve(true) };
