import { isTaskOverdue, listCurrentMembers, type TaskRisk } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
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

const MOVE_DEADLINE_ACTION: RiskAction = { label: 'Move deadline', sheetName: 'dueDate' };
const REASSIGN_ACTION: RiskAction = { label: 'Reassign', sheetName: 'assignee' };

export function RiskCard({ risk, onOpenSheet }: RiskCardProps): ReactElement {
  const isOverdue = isTaskOverdue(risk.task, useNow());
  const { title, message } = describeRisk(risk, isOverdue, useAccountTime());
  const hasOtherMembers = useData((data) => listCurrentMembers(data, risk.task.boardId).length > 1);
  const riskActions = hasOtherMembers ? [MOVE_DEADLINE_ACTION, REASSIGN_ACTION] : [MOVE_DEADLINE_ACTION];
  const actions = riskActions.map(({ label, sheetName }) => ({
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
