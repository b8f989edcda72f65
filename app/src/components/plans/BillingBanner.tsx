import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../config/errorMessages';
import { useServices } from '../../context/ServicesContext';
import type { BillingState } from '../../hooks/plans/useBilling';
import { Banner } from '../feedback/Banner';

function describeState(state: BillingState, supportEmail: string): ComponentProps<typeof Banner> | null {
  if (state.status === 'completed' && state.plan === 'free') {
    const message = 'We found no active Pro plan for this account.';
    return { tone: 'info', icon: 'information-outline', title: 'Nothing to restore', message };
  }
  if (state.status !== 'failed') {
    return null;
  }
  if (state.errorCode === 'purchase_cancelled') {
    const message = 'You haven’t been charged.';
    return { tone: 'info', icon: 'information-outline', title: 'Purchase cancelled', message };
  }
  if (state.errorCode === 'store_unavailable') {
    const message = `E-mail ${supportEmail} and we’ll set up Pro for you.`;
    return { tone: 'warning', icon: 'store-off-outline', title: 'The store isn’t available', message };
  }
  const title = state.action === 'purchase' ? 'We couldn’t finish your purchase' : 'We couldn’t restore your purchases';
  return { tone: 'danger', icon: 'alert-circle-outline', title, message: getErrorMessage(state.errorCode) };
}

/** Explains a purchase or a restore that ended without Pro. */
export function BillingBanner({ state }: { state: BillingState }): ReactElement | null {
  const bannerProps = describeState(state, useServices().supportEmail);
  const title = bannerProps?.title;

  useEffect(() => {
    if (title) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title]);

  return bannerProps && <Banner {...bannerProps} />;
}
