import type { ReactElement } from 'react';
import { useTaskFiles } from '../../hooks/attachments/useTaskFiles';
import { Section } from '../layout/Section';
import { RowGroup } from '../rows/RowGroup';
import type { TaskSectionProps } from '../taskDetail/TaskSectionProps';
import { AddAttachmentButtons } from './AddAttachmentButtons';
import { AttachmentRow } from './AttachmentRow';
import { UploadRow } from './UploadRow';

export function AttachmentSection({ task, isReadOnly }: TaskSectionProps): ReactElement | null {
  const { attachments, uploads } = useTaskFiles(task.id);
  const fileCount = attachments.length + uploads.length;
  if (isReadOnly && fileCount === 0) {
    return null;
  }

  return (
    <Section label="Attachments" trailingLabel={fileCount > 0 ? String(fileCount) : undefined}>
      <RowGroup>
        {attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} attachment={attachment} isReadOnly={isReadOnly} />
        ))}
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} isReadOnly={isReadOnly} />
        ))}
        {!isReadOnly && <AddAttachmentButtons task={task} />}
      </RowGroup>
    </Section>
  );
}
