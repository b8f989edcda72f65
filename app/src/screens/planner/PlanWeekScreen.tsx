import { getPlanningRange, listAssignedTasks } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { WeekPlanContent } from '../../components/planner/week/WeekPlanContent';
import { WorkingHoursSheet } from '../../components/planner/WorkingHoursSheet';
import { useSession } from '../../context/SessionContext';
import { useAccountTime } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
import { useWeekPlan } from '../../hooks/planner/useWeekPlan';

export function PlanWeekScreen(): ReactElement {
  const { userId } = useSession();
  const { today, formatter } = useAccountTime();
  const tasks = useData((data) => listAssignedTasks(data, userId));
  const { plan, isDeviceCalendarUnavailable } = useWeekPlan(tasks);
  const [isEditingHours, setIsEditingHours] = useState(false);

  const header = (
    <StackHeader
      title="Plan my week"
      subtitle={formatter.formatDateRange(getPlanningRange(today))}
      isModal
      action={<IconButton icon="tune-variant" label="Working hours" onPress={() => setIsEditingHours(true)} />}
    />
  );

  return (
    <Screen header={header}>
      {plan ? (
        <WeekPlanContent
          plan={plan}
          isDeviceCalendarUnavailable={isDeviceCalendarUnavailable}
          onEditWorkingHours={() => setIsEditingHours(true)}
        />
      ) : (
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      )}
      {isEditingHours && <WorkingHoursSheet onClose={() => setIsEditingHours(false)} />}
    </Screen>
  );
}
