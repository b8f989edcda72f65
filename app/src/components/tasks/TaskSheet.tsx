import type { ReactElement } from 'react';
import { BlockTimeSheet } from '../planner/task/BlockTimeSheet';
import { AssigneeSheet } from './AssigneeSheet';
import { DueDateSheet } from './DueDateSheet';
import { EstimateSheet } from './EstimateSheet';
import { PrioritySheet } from './PrioritySheet';
import type { TaskSheetProps } from './TaskSheetProps';

const TASK_SHEETS = {
  assignee: AssigneeSheet,
  dueDate: DueDateSheet,
  priority: PrioritySheet,
  estimate: EstimateSheet,
  blockTime: BlockTimeSheet,
};

export type TaskSheetName = keyof typeof TASK_SHEETS;

export function TaskSheet({ name, ...sheetProps }: TaskSheetProps & { name: TaskSheetName }): ReactElement {
  const NamedSheet = TASK_SHEETS[name];
  return <NamedSheet {...sheetProps} />;
}
