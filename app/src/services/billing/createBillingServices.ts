import type { BillingServices } from './BillingServices';

export function createBillingServices(): BillingServices {
  return {};
}
