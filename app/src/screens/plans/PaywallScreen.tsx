import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { PaywallActions } from '../../components/plans/PaywallActions';
import { getPaywallHeadline } from '../../components/plans/paywallHeadlines';
import { PaywallHero } from '../../components/plans/PaywallHero';
import { PlanComparison } from '../../components/plans/PlanComparison';
import { useRaisedToast } from '../../hooks/feedback/useRaisedToast';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { useBilling } from '../../hooks/plans/useBilling';
import { useCurrentPlan } from '../../hooks/plans/useCurrentPlan';
import type { StackScreenProps } from '../../navigation/routes';

export function PaywallScreen({ route }: StackScreenProps<'Paywall'>): ReactElement {
  const { plan, description } = useCurrentPlan();
  const billing = useBilling();
  const [initialPlan] = useState(plan);
  useRaisedToast();
  // The limit in the route was met under `initialPlan`, and no longer applies after a plan change.
  const limitCode = plan === initialPlan ? route.params?.limitCode : undefined;
  const isOwnerLimit = route.params?.isOwnerLimit === true;
  const hasActivatedPro = billing.state.status === 'completed' && billing.state.plan === 'pro';
  const isRestoreOffered = !hasActivatedPro && !isOwnerLimit;
  const isUpgradeOffered = isRestoreOffered && plan === 'free';
  // At a large font scale a footer with a banner would cover the whole screen.
  const hasFooter = !useIsLargeFontScale();
  const actions = (
    <PaywallActions billing={billing} isUpgradeOffered={isUpgradeOffered} isRestoreOffered={isRestoreOffered} />
  );

  return (
    <Screen header={<StackHeader title="Plans" subtitle={description} isModal />}>
      <ScrollContent footer={hasFooter && actions}>
        <PaywallHero
          icon={hasActivatedPro ? 'check-bold' : 'star-four-points'}
          {...getPaywallHeadline({ plan, billingState: billing.state, limitCode, isOwnerLimit })}
        />
        {!hasFooter && actions}
        <PlanComparison currentPlan={plan} />
      </ScrollContent>
    </Screen>
  );
}
