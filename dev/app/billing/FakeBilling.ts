import type { ApiClient } from '@weeklane/app/src/services/api/apiClient';
import { fetchSubscription } from '@weeklane/app/src/services/api/planApi';
import {
  BillingError,
  type BillingErrorCode,
  type BillingService,
} from '@weeklane/app/src/services/billing/BillingServices';
import { DAY_MS, type Plan, type Subscription } from '@weeklane/domain';

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

/** A store that charges nothing. Its public fields configure the next response. */
export class FakeBilling {
  /** The result of `getPlan` and `restore`. While it is null, they return the plan that the server holds. */
  subscription: Subscription | null = null;
  errorCode: BillingErrorCode | null = null;
  delayMs = 0;

  createService(api: ApiClient): BillingService {
    return {
      getPlan: () => this.readSubscription(api),
      purchase: (plan) => this.purchasePlan(plan),
      restore: () => this.readSubscription(api),
    };
  }

  private async readSubscription(api: ApiClient): Promise<Subscription> {
    await this.simulateRequest();
    return this.subscription ?? fetchSubscription(api);
  }

  private async purchasePlan(plan: Plan): Promise<Subscription> {
    await this.simulateRequest();
    return { plan, proExpiresAt: new Date(Date.now() + SUBSCRIPTION_PERIOD_MS).toISOString() };
  }

  private async simulateRequest(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.errorCode) {
      throw new BillingError(this.errorCode, `FakeBilling is configured with errorCode=${this.errorCode}`);
    }
  }
}
