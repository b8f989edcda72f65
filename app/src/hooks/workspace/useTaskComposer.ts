import {
  getDefaultAssigneeId,
  isValidRequiredText,
  matchesFilter,
  MAX_TASK_TITLE_LENGTH,
  type TaskFilter,
  type TaskStatus,
} from '@weeklane/domain';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';
import { useDraft } from '../data/useDraft';
import { useMutate } from '../data/useMutate';
import { useTaskEntry, type TaskEntry } from '../quickEntry/useTaskEntry';

interface TaskComposerForm {
  text: string;
  entry: TaskEntry;
  isValid: boolean;
  /** True while the filter excludes the task that was added last. */
  isLastTaskHidden: boolean;
  setText: (text: string) => void;
  addTask: () => void;
}

/** Under "Mine" or a single priority, a new task takes that value unless its text states another. */
export function useTaskComposer(boardId: string, status: TaskStatus, filter: TaskFilter): TaskComposerForm {
  const { createId } = useServices();
  const { userId } = useSession();
  const now = useNow();
  const mutate = useMutate();
  const [text, setText] = useDraft(`newTask:${boardId}:${status}`);
  const entry = useTaskEntry(text, boardId);
  const [lastTaskId, setLastTaskId] = useState<string | null>(null);
  const lastTask = useData((data) => (lastTaskId === null ? undefined : data.tasks.get(lastTaskId)));
  const defaultAssigneeId = useData((data) => getDefaultAssigneeId(data, boardId));
  const isValid = isValidRequiredText(entry.fields.title, MAX_TASK_TITLE_LENGTH);

  function addTask(): void {
    if (!isValid) {
      return;
    }
    const taskId = createId();
    const assigneeId = filter.isMine ? userId : defaultAssigneeId;
    const priority = filter.priorities.length === 1 ? filter.priorities[0] : undefined;
    if (mutate({ type: 'createTask', args: { boardId, taskId, status, assigneeId, priority, ...entry.fields } })) {
      setText('');
      setLastTaskId(taskId);
      AccessibilityInfo.announceForAccessibility('Task added');
    }
  }

  const isLastTaskHidden = lastTask !== undefined && !matchesFilter(lastTask, filter, { userId, now });
  return { text, entry, isValid, isLastTaskHidden, setText, addTask };
}
