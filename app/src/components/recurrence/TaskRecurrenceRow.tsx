import {
  getNextTaskSchedule,
  RECURRENCE_FREQUENCIES,
  toLocalDate,
  type RecurrenceFrequency,
  type Task,
} from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { FREQUENCY_LABELS, NO_RECURRENCE_LABEL } from '../../config/eventLabels';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useMutate } from '../../hooks/data/useMutate';
import { OptionSheet } from '../overlays/OptionSheet';
import { ListRow } from '../rows/ListRow';

function getFrequencyLabel(frequency: RecurrenceFrequency | null): string {
  return frequency === null ? NO_RECURRENCE_LABEL : FREQUENCY_LABELS[frequency];
}

const FREQUENCY_OPTIONS = [null, ...RECURRENCE_FREQUENCIES].map((value) => ({
  value,
  label: getFrequencyLabel(value),
}));

function useNextTaskText({ recurrence, successorId, dueAt, status }: Task): string | undefined {
  const { timeZone, formatter } = useAccountTime();
  const now = useNow();
  if (recurrence !== null && successorId !== null) {
    return 'The next one was added';
  }
  if (recurrence === null || status === 'done') {
    return undefined;
  }
  const nextDueAt = getNextTaskSchedule(dueAt, recurrence, now).dueAt;
  return `Next due ${formatter.formatShortDate(toLocalDate(nextDueAt, timeZone))}`;
}

export function TaskRecurrenceRow({ task, isReadOnly }: { task: Task; isReadOnly: boolean }): ReactElement {
  const mutate = useMutate();
  const { timeZone } = useAccountTime();
  const nextTaskText = useNextTaskText(task);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedFrequency = task.recurrence?.frequency ?? null;
  const isEditable = !isReadOnly && task.successorId === null;

  function saveFrequency(frequency: RecurrenceFrequency | null): void {
    const recurrence = frequency && { frequency, timeZone };
    mutate({ type: 'updateTask', args: { boardId: task.boardId, taskId: task.id, recurrence } });
  }

  return (
    <>
      <ListRow
        label="Repeat"
        icon="repeat"
        value={getFrequencyLabel(savedFrequency)}
        detail={nextTaskText}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Repeat"
          options={FREQUENCY_OPTIONS}
          value={savedFrequency}
          onChange={saveFrequency}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
