import type { BillingServices } from '@weeklane/app/src/services/billing/BillingServices';
import { FakeBilling } from './FakeBilling';

export interface FakeBillingServices extends BillingServices {
  billing: FakeBilling;
}

/** Also sets the global `fakeBilling`, so that the debugger's console and a browser test can configure the fake. */
export function createFakeBillingServices(): FakeBillingServices {
  const billing = new FakeBilling();
  Object.assign(globalThis, { fakeBilling: billing });
  return { billing, createBillingService: (api) => billing.createService(api) };
}
