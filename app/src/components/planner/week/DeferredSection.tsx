import type { TaskPlan } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { formatDuration } from '../../../services/formatting/formatDuration';
import { PagedSection } from './PagedSection';
import { TaskLink } from './TaskLink';

export function DeferredSection({ taskPlans }: { taskPlans: TaskPlan[] }): ReactElement {
  return (
    <PagedSection
      label="Left for a later week"
      items={taskPlans}
      renderRow={({ task, missingMinutes }) => (
        <TaskLink key={task.id} task={task} detail={`${formatDuration(missingMinutes)} still to plan`} />
      )}
    />
  );
}
