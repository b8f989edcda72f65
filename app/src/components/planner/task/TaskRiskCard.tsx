import type { Task } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useRiskCandidates } from '../../../hooks/planner/useRiskCandidates';
import { useWeekPlan } from '../../../hooks/planner/useWeekPlan';
import type { TaskSheetName } from '../../tasks/TaskSheet';
import { RiskCard } from '../RiskCard';

interface TaskRiskCardProps {
  taskId: string;
  onOpenSheet: (sheetName: TaskSheetName) => void;
}

function CandidateRiskCard({
  taskId,
  candidates,
  onOpenSheet,
}: TaskRiskCardProps & { candidates: Task[] }): ReactElement | null {
  const risk = useWeekPlan(candidates).plan?.risks.find(({ task }) => task.id === taskId);
  return risk ? <RiskCard risk={risk} onOpenSheet={onOpenSheet} /> : null;
}

/** Renders nothing unless the task is at risk, and reads no calendar unless it can be. */
export function TaskRiskCard(props: TaskRiskCardProps): ReactElement | null {
  const candidates = useRiskCandidates();
  const isCandidate = candidates.some(({ id }) => id === props.taskId);
  return isCandidate ? <CandidateRiskCard {...props} candidates={candidates} /> : null;
}
