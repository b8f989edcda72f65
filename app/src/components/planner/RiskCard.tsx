import { isTaskOverdue, type TaskRisk } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { Banner } from '../feedback/Banner';
import type { TaskSheetName } from '../tasks/TaskSheet';
import { describeRisk } from './plannerText';

interface RiskCardProps {
  risk: TaskRisk;
  onOpenSheet: (sheetName: TaskSheetName) => void;
}

interface RiskAction {
  label: string;
  sheetName: TaskSheetName;
}

const RISK_ACTIONS: RiskAction[] = [
  { label: 'Move deadline', sheetName: 'dueDate' },
  { label: 'Reassign', sheetName: 'assignee' },
];

export function RiskCard({ risk, onOpenSheet }: RiskCardProps): ReactElement {
  const isOverdue = isTaskOverdue(risk.task, useNow());
  const { title, message } = describeRisk(risk, isOverdue, useAccountTime());
  const actions = RISK_ACTIONS.map(({ label, sheetName }) => ({
    label,
    accessibilityLabel: `${label}, ${risk.task.title}`,
    onPress: () => onOpenSheet(sheetName),
  }));

  return (
    <Banner
      tone={isOverdue ? 'danger' : 'warning'}
      icon={isOverdue ? 'alert-circle' : 'alert'}
      title={title}
      message={message}
      actions={actions}
    />
  );
}
