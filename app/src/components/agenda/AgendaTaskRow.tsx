import { isTaskOverdue, type AgendaTask } from '@weeklane/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { Avatar } from '../primitives/Avatar';
import { createAgendaRowStyles } from './agendaRowStyles';
import { CompletionCheckbox } from './CompletionCheckbox';
import { RowTime } from './RowTime';
import { TaskButton } from './TaskButton';

interface AgendaTaskRowProps {
  agendaTask: AgendaTask;
  /** For a list whose tasks are due on different days. */
  isDateShown?: boolean;
}

function DueTime({ agendaTask: { task, due }, isDateShown }: AgendaTaskRowProps): ReactElement | null {
  const { formatter } = useAccountTime();
  const isOverdue = isTaskOverdue(task, useNow());
  if (due === null) {
    return null;
  }
  const timeText = formatter.formatMinuteOfDay(due.minuteOfDay);
  if (isDateShown) {
    return <RowTime text={formatter.formatRelativeDate(due.date)} caption={timeText} isOverdue={isOverdue} />;
  }
  return <RowTime text={timeText} caption={isOverdue ? 'overdue' : 'due'} isOverdue={isOverdue} />;
}

/** The user's own and unassigned tasks have a checkbox. Another member's task has that member's avatar instead. */
export const AgendaTaskRow = memo(function AgendaTaskRow({
  agendaTask,
  isDateShown,
}: AgendaTaskRowProps): ReactElement {
  const rowStyles = useThemedStyles(createAgendaRowStyles);
  const { userId } = useSession();
  const { task, assignee } = agendaTask;
  return (
    <View style={rowStyles.card}>
      {assignee && assignee.userId !== userId ? (
        <View aria-hidden style={rowStyles.leading}>
          <Avatar person={assignee} />
        </View>
      ) : (
        <CompletionCheckbox task={task} />
      )}
      <TaskButton agendaTask={agendaTask} trailing={<DueTime agendaTask={agendaTask} isDateShown={isDateShown} />} />
    </View>
  );
});
