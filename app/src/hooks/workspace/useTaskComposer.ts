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

interface TaskComposerForm {
  title: string;
  isValid: boolean;
  /** True while the filter excludes the task that was added last. */
  isLastTaskHidden: boolean;
  setTitle: (title: string) => void;
  addTask: () => void;
}

/** Under "Mine" or a single priority, a new task takes that value and so stays visible. */
export function useTaskComposer(boardId: string, status: TaskStatus, filter: TaskFilter): TaskComposerForm {
  const { createId } = useServices();
  const { userId } = useSession();
  const now = useNow();
  const mutate = useMutate();
  const [title, setTitle] = useDraft(`newTask:${boardId}:${status}`);
  const [lastTaskId, setLastTaskId] = useState<string | null>(null);
  const lastTask = useData((data) => (lastTaskId === null ? undefined : data.tasks.get(lastTaskId)));
  const defaultAssigneeId = useData((data) => getDefaultAssigneeId(data, boardId));
  const isValid = isValidRequiredText(title, MAX_TASK_TITLE_LENGTH);

  function addTask(): void {
    if (!isValid) {
      return;
    }
    const taskId = createId();
    const assigneeId = filter.isMine ? userId : defaultAssigneeId;
    const priority = filter.priorities.length === 1 ? filter.priorities[0] : undefined;
    if (mutate({ type: 'createTask', args: { boardId, taskId, title, status, assigneeId, priority } })) {
      setTitle('');
      setLastTaskId(taskId);
      AccessibilityInfo.announceForAccessibility('Task added');
    }
  }

  const isLastTaskHidden = lastTask !== undefined && !matchesFilter(lastTask, filter, { userId, now });
  return { title, isValid, isLastTaskHidden, setTitle, addTask };
}
