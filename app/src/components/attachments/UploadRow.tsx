import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUploadQueue } from '../../hooks/attachments/useUploadQueue';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import type { Upload } from '../../sync/uploads/Upload';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { fileRowStyles } from './fileRowStyles';
import { FileSummary } from './FileSummary';
import { UploadStatus } from './UploadStatus';

export function UploadRow({ upload, isReadOnly }: { upload: Upload; isReadOnly: boolean }): ReactElement {
  const queue = useUploadQueue();
  const isLargeFontScale = useIsLargeFontScale();
  const retryButton = upload.errorCode !== null && !isReadOnly && (
    <Button
      label="Retry"
      accessibilityLabel={`Retry uploading ${upload.fileName}`}
      variant="link"
      onPress={() => void queue.retryUpload(upload)}
      style={isLargeFontScale ? fileRowStyles.stackedAction : fileRowStyles.action}
    />
  );

  return (
    <View style={[fileRowStyles.row, fileRowStyles.withIconButton]}>
      <View style={fileRowStyles.summary}>
        <FileSummary file={upload} imageSource={queue.getFileUri(upload)}>
          <UploadStatus upload={upload} />
          {isLargeFontScale && retryButton}
        </FileSummary>
      </View>
      {!isLargeFontScale && retryButton}
      <IconButton
        icon="close"
        iconSize={20}
        color="onSurfaceVariant"
        label={`Cancel uploading ${upload.fileName}`}
        onPress={() => void queue.cancelUpload(upload)}
      />
    </View>
  );
}
