import { DomainError, type Plan, type PlanClaim } from '@weeklane/domain';
import { NO_RESPONSE_STATUS_CODE, type ApiClient } from '../api/apiClient';

export type BillingErrorCode = 'purchase_cancelled' | 'purchase_failed' | 'store_unavailable';

export class BillingError extends DomainError {
  constructor(code: BillingErrorCode, message: string) {
    super(NO_RESPONSE_STATUS_CODE, code, message);
  }
}

/** A method rejects with a BillingError or an ApiError. Its result takes effect once `POST /me/plan` accepts it. */
export interface BillingService {
  getPlan(): Promise<PlanClaim>;
  purchase(plan: Plan): Promise<PlanClaim>;
  restore(): Promise<PlanClaim>;
}

export interface BillingServices {
  /** `api` carries the session of the user who is billed. */
  createBillingService: (api: ApiClient) => BillingService;
}
