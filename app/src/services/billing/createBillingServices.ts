import type { ApiClient } from '../api/apiClient';
import { fetchSubscription } from '../api/planApi';
import { BillingError, type BillingService, type BillingServices } from './BillingServices';

/** No store is connected, so the server is the only source of a plan. */
function createServerBillingService(api: ApiClient): BillingService {
  return {
    getPlan: () => fetchSubscription(api),
    purchase: (plan) => Promise.reject(new BillingError('store_unavailable', `No store sells plan=${plan}`)),
    restore: () => fetchSubscription(api),
  };
}

export function createBillingServices(): BillingServices {
  return { createBillingService: createServerBillingService };
}
