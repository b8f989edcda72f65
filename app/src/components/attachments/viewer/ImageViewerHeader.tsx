import type { Attachment } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useAccountTime } from '../../../context/TimeContext';
import { useAttachmentDownload } from '../../../hooks/attachments/useAttachmentDownload';
import { formatByteCount } from '../../../services/formatting/formatByteCount';
import { IconButton } from '../../controls/IconButton';
import { StackHeader } from '../../layout/StackHeader';

export function ImageViewerHeader({ attachment }: { attachment: Attachment }): ReactElement {
  const { formatter } = useAccountTime();
  const { isDownloading, shareFile } = useAttachmentDownload(attachment);
  return (
    <StackHeader
      isModal
      title={attachment.fileName}
      subtitle={`${formatByteCount(attachment.sizeBytes)} · ${formatter.formatRelativeDateTime(attachment.createdAt)}`}
      action={<IconButton icon="export-variant" label="Share photo" isDisabled={isDownloading} onPress={shareFile} />}
    />
  );
}
