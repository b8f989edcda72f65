import { summarizeCard, toLocalDate, type Member, type Task } from '@weeklane/domain';
import { useAccountTime } from '../../context/TimeContext';
import { useData } from '../data/useData';

export interface CardDetails {
  assignee: Member | undefined;
  /** "Today", "Thu" or "8 Jan". */
  dueText: string | null;
  /** "2/5". */
  checklistText: string | null;
  isChecklistComplete: boolean;
  commentCount: number;
}

export function useCardDetails(task: Task): CardDetails {
  const { formatter, timeZone } = useAccountTime();
  const { assignee, commentCount, doneCount, itemCount } = useData((data) => summarizeCard(data, task));

  return {
    assignee,
    dueText: task.dueAt && formatter.formatRelativeDate(toLocalDate(task.dueAt, timeZone)),
    checklistText: itemCount > 0 ? `${doneCount}/${itemCount}` : null,
    isChecklistComplete: doneCount === itemCount,
    commentCount,
  };
}
