import type { PlanLimitCode } from '@weeklane/domain';
import { PaywallScreen } from '../../screens/plans/PaywallScreen';
import { MODAL_OPTIONS, Stack } from '../Stack';

export type ProfileRoutes = {
  /** `isOwnerLimit` is true when `limitCode` belongs to the plan of a board owner other than the user. */
  Paywall: { limitCode?: PlanLimitCode; isOwnerLimit?: boolean } | undefined;
};

export const profileScreens = (
  <Stack.Group screenOptions={MODAL_OPTIONS}>
    <Stack.Screen name="Paywall" component={PaywallScreen} />
  </Stack.Group>
);
