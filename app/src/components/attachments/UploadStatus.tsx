import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUploadQueue } from '../../hooks/attachments/useUploadQueue';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { formatByteCount } from '../../services/formatting/formatByteCount';
import { spacing } from '../../styles/tokens';
import type { Upload } from '../../sync/uploads/Upload';
import { ProgressBar } from '../feedback/ProgressBar';
import { Text } from '../primitives/Text';

const FAILURE_LABELS: Record<string, string> = {
  attachment_size_limit: 'Too large for your plan',
  storage_limit: 'Storage is full',
  board_archived: 'The board is archived',
  file_unreadable: 'No longer on this phone',
};

function UploadProgress({ fileName, percent }: { fileName: string; percent: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Uploading ${fileName}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.bar}>
        <ProgressBar progress={percent / 100} />
      </View>
      <Text variant="detail" color="onSurfaceVariant" isTabular style={styles.percent}>
        {percent}%
      </Text>
    </View>
  );
}

export function UploadStatus({ upload }: { upload: Upload }): ReactElement {
  const isOffline = useSyncStatus((status) => status.connection === 'offline');
  const percent = useStore(useUploadQueue().store, ({ transfer }) =>
    transfer?.uploadId === upload.id ? Math.floor(transfer.progress * 100) : null,
  );

  if (upload.errorCode !== null) {
    return (
      <Text variant="detailStrong" color="danger">
        {FAILURE_LABELS[upload.errorCode] ?? 'Upload failed'}
      </Text>
    );
  }
  if (percent !== null) {
    return <UploadProgress fileName={upload.fileName} percent={percent} />;
  }
  return (
    <Text variant="detail" color="onSurfaceVariant">
      {formatByteCount(upload.sizeBytes)} · {isOffline ? 'Uploads when online' : 'Waiting to upload'}
    </Text>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1 },
  percent: { minWidth: 36, textAlign: 'right' },
});
