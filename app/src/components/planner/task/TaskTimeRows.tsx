import { useNavigation } from '@react-navigation/native';
import {
  countBlockedMinutes,
  countMinutesBetween,
  isBlockAfterDeadline,
  listStoredBlocks,
  listTaskBlocks,
  type TaskBlock,
} from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useSession } from '../../../context/SessionContext';
import { useAccountTime, useNow } from '../../../context/TimeContext';
import { useData } from '../../../hooks/data/useData';
import { formatDuration } from '../../../services/formatting/formatDuration';
import { IconTile } from '../../rows/IconTile';
import { ListRow } from '../../rows/ListRow';
import { RowGroup } from '../../rows/RowGroup';
import type { TaskSectionProps } from '../../taskDetail/TaskSectionProps';
import type { TaskSheetName } from '../../tasks/TaskSheet';
import { formatSlot } from '../plannerText';

interface TaskTimeRowsProps extends TaskSectionProps {
  onOpenSheet: (sheetName: TaskSheetName) => void;
}

function BlockRow({ task, block }: TaskBlock): ReactElement {
  const navigation = useNavigation();
  const accountTime = useAccountTime();
  const boardColor = useData((data) => data.boards.get(task.boardId)?.color);
  const isAfterDeadline = isBlockAfterDeadline(block, task, useNow());
  return (
    <ListRow
      label={formatSlot(block, accountTime)}
      detail={isAfterDeadline ? 'Ends after the deadline' : undefined}
      leading={<IconTile icon="calendar-clock" color={isAfterDeadline ? 'warning' : boardColor} />}
      value={formatDuration(Math.round(countMinutesBetween(block.start, block.end)))}
      onPress={() => navigation.navigate('EventEditor', { eventId: block.id })}
    />
  );
}

/** The estimate, and for an open task that is the user's or unassigned, its upcoming blocks and "Block time". */
export function TaskTimeRows({ task, isReadOnly, onOpenSheet }: TaskTimeRowsProps): ReactElement {
  const { userId } = useSession();
  const now = useNow();
  const isOpen = !isReadOnly && task.status !== 'done';
  const hasActiveBlocks = isOpen && task.assigneeId === userId;
  const canBlockTime = hasActiveBlocks || (isOpen && task.assigneeId === null);
  const blocks = useData((data) => (hasActiveBlocks ? listTaskBlocks(listStoredBlocks(data), task.id) : []));
  const blockedMinutes = countBlockedMinutes(task, blocks, now);

  return (
    <RowGroup>
      <ListRow
        label="Estimate"
        icon="timer-sand"
        value={task.estimateMinutes === null ? 'None' : formatDuration(task.estimateMinutes)}
        onPress={isReadOnly ? undefined : () => onOpenSheet('estimate')}
      />
      {canBlockTime && (
        <ListRow
          label="Block time"
          icon="calendar-plus"
          value={blockedMinutes > 0 ? `${formatDuration(blockedMinutes)} blocked` : undefined}
          onPress={() => onOpenSheet('blockTime')}
        />
      )}
      {blocks
        .filter((block) => block.end > now)
        .map((block) => (
          <BlockRow key={block.id} task={task} block={block} />
        ))}
    </RowGroup>
  );
}
