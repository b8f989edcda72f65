import { useNavigation } from '@react-navigation/native';
import type { Task } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { Touchable } from '../../primitives/Touchable';
import { TaskSummary } from './TaskSummary';

export function TaskLink({ task, detail }: { task: Task; detail: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${task.title}, ${detail}`}
      onPress={() => navigation.navigate('TaskDetail', { boardId: task.boardId, taskId: task.id })}
    >
      <TaskSummary task={task} detail={detail} />
    </Touchable>
  );
}
