import type { ReactElement } from 'react';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';

export function TaskDetailScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Task" />}>
      <Skeleton />
    </Screen>
  );
}
