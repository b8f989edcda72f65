import type { ReactElement } from 'react';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';

export function PlanWeekScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Plan my week" isModal />}>
      <Skeleton />
    </Screen>
  );
}
