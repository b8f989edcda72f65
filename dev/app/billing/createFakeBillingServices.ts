import type { BillingServices } from '@weeklane/app/src/services/billing/BillingServices';

export type FakeBillingServices = BillingServices;

export function createFakeBillingServices(): FakeBillingServices {
  return {};
}
