import { subscriptionSchema, type PlanClaim, type Subscription } from '@weeklane/domain';
import { parseResponse, type ApiClient } from './apiClient';

export async function fetchSubscription(api: ApiClient): Promise<Subscription> {
  return parseResponse(subscriptionSchema, await api.get('/me/plan'));
}

export async function submitPlanClaim(api: ApiClient, claim: PlanClaim): Promise<Subscription> {
  return parseResponse(subscriptionSchema, await api.post('/me/plan', claim));
}
