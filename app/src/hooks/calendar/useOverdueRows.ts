import { groupOverdueDeadlines, type Deadline } from '@weeklane/domain';
import { useSession } from '../../context/SessionContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';

export type OverdueRow =
  | { kind: 'header'; key: string; label: string; taskCount: number }
  | { kind: 'deadline'; key: string; deadline: Deadline };

function listSectionRows(label: string, deadlines: Deadline[]): OverdueRow[] {
  if (deadlines.length === 0) {
    return [];
  }
  return [
    { kind: 'header', key: label, label, taskCount: deadlines.length },
    ...deadlines.map((deadline): OverdueRow => ({ kind: 'deadline', key: deadline.task.id, deadline })),
  ];
}

export function useOverdueRows(): OverdueRow[] {
  const { userId } = useSession();
  const { timeZone } = useAccountTime();
  const now = useNow();
  const { own, unassigned, otherMembers } = useData((data) => groupOverdueDeadlines(data, userId, now, timeZone));
  return [
    ...listSectionRows('Yours', own),
    ...listSectionRows('Unassigned', unassigned),
    ...listSectionRows('Your team’s', otherMembers),
  ];
}
