import { DomainError, getEffectivePlan, isSameSubscription, type Plan, type PlanClaim } from '@weeklane/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { submitPlanClaim } from '../../services/api/planApi';
import { useCurrentUser } from '../data/useCurrentUser';
import { useRequest } from '../feedback/useRequest';

type BillingAction = 'purchase' | 'restore';

export type BillingState =
  | { status: 'idle' }
  | { status: 'busy'; action: BillingAction }
  | { status: 'completed'; action: BillingAction; plan: Plan }
  | { status: 'failed'; action: BillingAction; errorCode: string };

export interface Billing {
  state: BillingState;
  purchasePro: () => void;
  restorePurchases: () => void;
}

/** On mount it also submits a plan that the device has not seen, such as a purchase whose first submission failed. */
export function useBilling(): Billing {
  const { api, engine } = useSession();
  const { createBillingService } = useServices();
  const user = useCurrentUser();
  const [billingService] = useState(() => createBillingService(api));
  const [state, setState] = useState<BillingState>({ status: 'idle' });

  async function submitClaim(claim: PlanClaim): Promise<Plan> {
    const subscription = await submitPlanClaim(api, claim);
    await engine.sync();
    return getEffectivePlan(subscription, new Date().toISOString());
  }

  const { startRequest } = useRequest(({ code }) =>
    setState((previous) =>
      previous.status === 'busy' ? { ...previous, status: 'failed', errorCode: code } : previous,
    ),
  );

  function startAction(action: BillingAction, requestClaim: () => Promise<PlanClaim>): void {
    startRequest(async () => {
      setState({ status: 'busy', action });
      setState({ status: 'completed', action, plan: await submitClaim(await requestClaim()) });
    });
  }

  const refreshPlan = useEffectEvent(async () => {
    try {
      const claim = await billingService.getPlan();
      if (!isSameSubscription(claim, user)) {
        await submitClaim(claim);
      }
    } catch (error) {
      // Without the store or the server, the cached plan stays in effect.
      if (!(error instanceof DomainError)) {
        throw error;
      }
    }
  });
  useEffect(() => void refreshPlan(), []);

  return {
    state,
    purchasePro: () => startAction('purchase', () => billingService.purchase('pro')),
    restorePurchases: () => startAction('restore', () => billingService.restore()),
  };
}
