import { useNavigation } from '@react-navigation/native';
import type { PlanStatus } from '@weeklane/domain';
import type { ReactElement } from 'react';
import type { TabRoutes } from '../../../navigation/routes';
import { Button } from '../../controls/Button';
import { Banner } from '../../feedback/Banner';
import { EmptyState } from '../../feedback/EmptyState';

interface PlanStatusCardProps {
  status: PlanStatus;
  onEditWorkingHours: () => void;
}

export function PlanStatusCard({ status, onEditWorkingHours }: PlanStatusCardProps): ReactElement | null {
  const navigation = useNavigation();

  function openTab(screen: keyof TabRoutes): void {
    navigation.navigate('Tabs', { screen }, { pop: true });
  }

  switch (status) {
    case 'noTasks':
      return (
        <EmptyState
          icon="calendar-blank-outline"
          title="Nothing to plan"
          message="Assign a task to yourself, and Weeklane finds time for it here."
        >
          <Button label="Go to Boards" onPress={() => openTab('Boards')} />
        </EmptyState>
      );
    case 'noEstimates':
      return (
        <Banner
          tone="info"
          icon="timer-sand"
          title="How long will your tasks take?"
          message="Tap an estimate below, and Weeklane finds the time before each deadline."
        />
      );
    case 'fullyBlocked':
      return (
        <EmptyState
          icon="calendar-check"
          title="Your week is planned"
          message="Every task with an estimate has its time in your calendar."
        >
          <Button label="View schedule" onPress={() => openTab('Schedule')} />
        </EmptyState>
      );
    case 'noFreeTime':
      return (
        <EmptyState
          icon="calendar-remove-outline"
          tone="warning"
          title="No free time"
          message="There’s no working time left in the next seven days. Move an event, or add days or hours."
        >
          <Button label="Change working hours" onPress={onEditWorkingHours} />
        </EmptyState>
      );
    case 'feasible':
      return (
        <Banner
          tone="accent"
          icon="check-circle"
          title="Everything fits"
          message="There’s time for every estimated task before its deadline."
        />
      );
    case 'overCapacity':
      return null;
  }
}
