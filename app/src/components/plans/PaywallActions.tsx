import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Billing } from '../../hooks/plans/useBilling';
import { useRequestPro } from '../../hooks/plans/useRequestPro';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { BillingBanner } from './BillingBanner';

interface PaywallActionsProps {
  billing: Billing;
  /** False when a purchase would raise no limit: the user has Pro, or the limit is another owner's. */
  isUpgradeOffered: boolean;
  isRestoreOffered: boolean;
}

function PrimaryAction({ billing: { state, purchasePro }, isUpgradeOffered }: PaywallActionsProps): ReactElement {
  const navigation = useNavigation();
  const requestPro = useRequestPro();

  if (!isUpgradeOffered) {
    return <Button label="Done" onPress={() => navigation.goBack()} />;
  }
  if (state.status === 'failed' && state.errorCode === 'store_unavailable') {
    return <Button label="Request Pro" icon="email-outline" onPress={requestPro} />;
  }
  return (
    <Button
      label="Get Pro"
      isBusy={state.status === 'busy' && state.action === 'purchase'}
      isDisabled={state.status === 'busy' && state.action === 'restore'}
      onPress={purchasePro}
    />
  );
}

export function PaywallActions(props: PaywallActionsProps): ReactElement {
  const { state, restorePurchases } = props.billing;
  return (
    <>
      <View style={styles.primaryGroup}>
        <BillingBanner state={state} />
        <PrimaryAction {...props} />
      </View>
      {props.isRestoreOffered && (
        <Button
          label="Restore purchases"
          variant="link"
          isBusy={state.status === 'busy' && state.action === 'restore'}
          isDisabled={state.status === 'busy' && state.action === 'purchase'}
          onPress={restorePurchases}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  primaryGroup: { gap: spacing.sm },
});
