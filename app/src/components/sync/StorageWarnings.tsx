import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStorageWarnings } from '../../hooks/sync/useStorageWarnings';
import { formatCount } from '../../services/formatting/formatCount';
import { spacing } from '../../styles/tokens';
import { Banner } from '../feedback/Banner';

export function StorageWarnings(): ReactElement | null {
  const { hasStorageError, unreadableEntryCount, dismissUnreadableEntries } = useStorageWarnings();
  if (!hasStorageError && unreadableEntryCount === 0) {
    return null;
  }
  return (
    <View style={styles.warnings}>
      {hasStorageError && (
        <Banner
          tone="danger"
          icon="database-alert-outline"
          title="This phone’s storage may be full"
          message="Free up some space, and keep Weeklane open until your changes have been sent."
        />
      )}
      {unreadableEntryCount > 0 && (
        <Banner
          tone="warning"
          icon="file-alert-outline"
          title={`${formatCount(unreadableEntryCount, 'change')} can’t be sent`}
          message="The data is damaged, or comes from a newer version of Weeklane. Update the app and check your latest edits."
          actions={[{ label: 'Dismiss', onPress: dismissUnreadableEntries }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: spacing.sm, marginTop: spacing.lg },
});
