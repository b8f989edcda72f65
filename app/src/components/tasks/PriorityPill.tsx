import type { TaskPriority } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { PRIORITY_BADGES } from '../../config/taskLabels';
import { Pill } from '../primitives/Pill';

export function PriorityPill({ priority }: { priority: TaskPriority }): ReactElement {
  return <Pill {...PRIORITY_BADGES[priority]} />;
}
