import type { ReactElement } from 'react';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

export function HomeScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Home" subtitle="Today" />}>
      <Skeleton />
    </Screen>
  );
}
