import type { Task } from '@weeklane/domain';

export interface TaskSectionProps {
  task: Task;
  /** True on an archived board. */
  isReadOnly: boolean;
}
