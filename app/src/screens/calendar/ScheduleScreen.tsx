import type { ReactElement } from 'react';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

export function ScheduleScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Schedule" subtitle="This week" />}>
      <Skeleton />
    </Screen>
  );
}
