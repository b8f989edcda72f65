import { useNavigation } from '@react-navigation/native';
import { findMember, type Attachment } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAttachmentDownload } from '../../hooks/attachments/useAttachmentDownload';
import { useAttachmentImageSource } from '../../hooks/attachments/useAttachmentImageSource';
import { useData } from '../../hooks/data/useData';
import { useMutate } from '../../hooks/data/useMutate';
import { formatByteCount } from '../../services/formatting/formatByteCount';
import { IconButton } from '../controls/IconButton';
import { Dialog } from '../overlays/Dialog';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { fileRowStyles } from './fileRowStyles';
import { FileSummary } from './FileSummary';
import { isViewableImage } from './fileTypes';

interface AttachmentRowProps {
  attachment: Attachment;
  isReadOnly: boolean;
}

export function AttachmentRow({ attachment, isReadOnly }: AttachmentRowProps): ReactElement {
  const { id: attachmentId, boardId, taskId, fileName } = attachment;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const mutate = useMutate();
  const imageSource = useAttachmentImageSource(attachmentId);
  const { isDownloading, openFile } = useAttachmentDownload(attachment);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const uploaderName = useData((data) => findMember(data, boardId, attachment.uploaderId)?.displayName);
  const details = [formatByteCount(attachment.sizeBytes), uploaderName].filter(Boolean);

  function openImageViewer(): void {
    navigation.navigate('ImageViewer', { taskId, attachmentId });
  }

  function removeAttachment(): void {
    setIsConfirmingRemoval(false);
    mutate({ type: 'deleteAttachment', args: { boardId, attachmentId } });
  }

  return (
    <View style={[fileRowStyles.row, !isReadOnly && fileRowStyles.withIconButton]}>
      <Touchable
        label={[`Open ${fileName}`, ...details].join(', ')}
        aria-busy={isDownloading}
        onPress={isViewableImage(attachment) ? openImageViewer : openFile}
        style={fileRowStyles.summary}
      >
        <FileSummary file={attachment} imageSource={imageSource}>
          <Text variant="detail" color="onSurfaceVariant" numberOfLines={1}>
            {isDownloading ? 'Opening…' : details.join(' · ')}
          </Text>
        </FileSummary>
      </Touchable>
      {isDownloading && <ActivityIndicator color={colors.accent} aria-hidden style={fileRowStyles.action} />}
      {!isReadOnly && (
        <IconButton
          icon="trash-can-outline"
          iconSize={20}
          color="onSurfaceVariant"
          label={`Remove ${fileName}`}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <Dialog
          title="Remove this file?"
          message={`“${fileName}” will be removed for everyone on the board. This can’t be undone.`}
          actions={[{ label: 'Remove file', variant: 'destructive', onPress: removeAttachment }]}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  );
}
