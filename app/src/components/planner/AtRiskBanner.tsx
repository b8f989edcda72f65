import { useNavigation } from '@react-navigation/native';
import type { Task } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useRiskCandidates } from '../../hooks/planner/useRiskCandidates';
import { useWeekPlan } from '../../hooks/planner/useWeekPlan';
import { formatCount } from '../../services/formatting/formatCount';
import { BannerButton } from '../feedback/BannerButton';

function RiskCountBanner({ candidates }: { candidates: Task[] }): ReactElement | null {
  const navigation = useNavigation();
  const riskCount = useWeekPlan(candidates).plan?.risks.length ?? 0;
  if (riskCount === 0) {
    return null;
  }
  return (
    <BannerButton
      tone="warning"
      icon="clock-alert-outline"
      title={`${formatCount(riskCount, 'task')} at risk`}
      actionLabel="Review"
      onPress={() => navigation.navigate('PlanWeek')}
    />
  );
}

/** Leaves out overdue tasks, which have their own banner. Reads no calendar unless an estimated task is due soon. */
export function AtRiskBanner(): ReactElement | null {
  const candidates = useRiskCandidates();
  return candidates.length === 0 ? null : <RiskCountBanner candidates={candidates} />;
}
