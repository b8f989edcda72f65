import {
  findNearestOccurrence,
  getEventDateRange,
  isTaskOverdue,
  summarizeBoard,
  type Board,
  type SearchableEvent,
  type SearchResult,
  type Task,
} from '@weeklane/domain';
import { useMemo, type ReactElement } from 'react';
import { STATUS_LABELS } from '../../config/taskLabels';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
import { formatCount } from '../../services/formatting/formatCount';
import { BoardBadge } from '../boards/BoardBadge';
import { Avatar } from '../primitives/Avatar';
import { IconTile } from '../rows/IconTile';
import { ResultCard } from './ResultCard';

interface CardProps {
  terms: string[];
  onPress: () => void;
}

function formatBoardName({ name, archived }: Board): string {
  return archived ? `${name} (archived)` : name;
}

function BoardResult({ board, ...cardProps }: CardProps & { board: Board }): ReactElement {
  const now = useNow();
  const { openTaskCount, members } = useData((data) => summarizeBoard(data, board, now));
  return (
    <ResultCard
      {...cardProps}
      leading={<BoardBadge board={board} />}
      title={board.name}
      details={[
        board.archived ? 'Archived' : formatCount(openTaskCount, 'open task'),
        formatCount(members.length, 'member'),
      ]}
    />
  );
}

function TaskResult({ task, board, ...cardProps }: CardProps & { task: Task; board: Board }): ReactElement {
  const { formatter } = useAccountTime();
  const isOverdue = isTaskOverdue(task, useNow());
  const isDone = task.status === 'done';
  const dueText = !isDone && task.dueAt && formatter.formatRelativeDateTime(task.dueAt);
  return (
    <ResultCard
      {...cardProps}
      leading={<IconTile icon={isDone ? 'check-circle' : 'card-text-outline'} color={board.color} />}
      title={task.title}
      body={task.description}
      details={[formatBoardName(board), STATUS_LABELS[task.status], isOverdue ? 'Overdue' : dueText]}
    />
  );
}

function EventResult({ event, ...cardProps }: CardProps & { event: SearchableEvent }): ReactElement {
  const { formatter, timeZone } = useAccountTime();
  const now = useNow();
  const occurrence = useMemo(() => findNearestOccurrence(event, now, timeZone), [event, now, timeZone]);
  const { firstDate } = getEventDateRange(occurrence, timeZone);
  return (
    <ResultCard
      {...cardProps}
      leading={
        <IconTile icon={event.recurrence ? 'calendar-sync-outline' : 'calendar-blank-outline'} color={event.color} />
      }
      title={event.title}
      body={event.notes}
      details={[
        formatter.findRelativeDayName(firstDate) ?? formatter.formatLongDate(firstDate),
        occurrence.allDay ? 'All day' : formatter.formatTime(occurrence.start),
        event.recurrence && 'Repeats',
      ]}
    />
  );
}

export function SearchResultRow({ result, ...cardProps }: CardProps & { result: SearchResult }): ReactElement {
  switch (result.kind) {
    case 'board':
      return <BoardResult {...cardProps} board={result.board} />;
    case 'task':
      return <TaskResult {...cardProps} task={result.task} board={result.board} />;
    case 'event':
      return <EventResult {...cardProps} event={result.event} />;
    case 'checklistItem':
      return (
        <ResultCard
          {...cardProps}
          leading={<IconTile icon="format-list-checks" color={result.board.color} />}
          title={result.item.text}
          details={[result.task.title, formatBoardName(result.board), result.item.done && 'Ticked']}
        />
      );
    case 'comment':
      return (
        <ResultCard
          {...cardProps}
          leading={result.author ? <Avatar person={result.author} size={32} /> : <IconTile icon="comment-outline" />}
          title={result.displayText}
          titleVariant="body"
          details={[result.author?.displayName, result.task.title, formatBoardName(result.board)]}
        />
      );
  }
}
