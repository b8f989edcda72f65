import type { TaskReference } from '@weeklane/domain';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { Stack } from '../Stack';

export type TaskRoutes = {
  TaskDetail: TaskReference;
};

export const taskScreens = (
  <Stack.Group>
    <Stack.Screen name="TaskDetail" component={TaskDetailScreen} getId={({ params }) => params.taskId} />
  </Stack.Group>
);
