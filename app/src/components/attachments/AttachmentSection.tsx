import type { Task } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { Section } from '../layout/Section';

interface AttachmentSectionProps {
  task: Task;
  isReadOnly: boolean;
}

export function AttachmentSection({ task, isReadOnly }: AttachmentSectionProps): ReactElement | null {
  return isReadOnly ? null : <Section key={task.id} label="Attachments" />;
}
