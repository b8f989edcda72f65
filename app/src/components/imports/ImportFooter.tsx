import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import type { ImportStatus } from '../../hooks/imports/useImportRequest';
import { spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from '../controls/Button';
import { ImportAlert } from './ImportAlert';
import { ImportProgress } from './ImportProgress';

interface ImportFooterProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  status: ImportStatus;
}

/** The main action of an import step, under the reason why it failed. A running upload replaces both. */
export function ImportFooter({ status, ...buttonProps }: ImportFooterProps): ReactElement {
  const isOffline = useSyncStatus((syncStatus) => syncStatus.connection === 'offline');
  if (status.upload) {
    return <ImportProgress {...status.upload} />;
  }
  return (
    <View style={styles.footer}>
      <ImportAlert isOffline={isOffline} errorMessage={status.errorMessage} />
      <Button {...buttonProps} isBusy={status.isBusy} isDisabled={isOffline} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
