import type { ReactElement } from 'react';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

export function ProfileScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Profile" subtitle="Your account" />}>
      <Skeleton />
    </Screen>
  );
}
