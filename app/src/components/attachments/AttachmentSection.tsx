import type { ReactElement } from 'react';
import { useTaskFiles } from '../../hooks/attachments/useTaskFiles';
import { Section } from '../layout/Section';
import { AnimatedRowGroup } from '../rows/AnimatedRowGroup';
import type { TaskSectionProps } from '../taskDetail/TaskSectionProps';
import { AddAttachmentButtons } from './AddAttachmentButtons';
import { AttachmentRow } from './AttachmentRow';
import { UploadRow } from './UploadRow';

export function AttachmentSection({ task, isReadOnly }: TaskSectionProps): ReactElement | null {
  const { attachments, uploads } = useTaskFiles(task.id);
  // One array, so that an upload keeps its key when it becomes an attachment and does not animate as a new row.
  const fileRows = [
    ...attachments.map((attachment) => (
      <AttachmentRow key={attachment.id} attachment={attachment} isReadOnly={isReadOnly} />
    )),
    ...uploads.map((upload) => <UploadRow key={upload.id} upload={upload} isReadOnly={isReadOnly} />),
  ];
  if (isReadOnly && fileRows.length === 0) {
    return null;
  }

  return (
    <Section label="Attachments" trailingLabel={fileRows.length > 0 ? String(fileRows.length) : undefined}>
      <AnimatedRowGroup>
        {fileRows}
        {!isReadOnly && <AddAttachmentButtons task={task} />}
      </AnimatedRowGroup>
    </Section>
  );
}
