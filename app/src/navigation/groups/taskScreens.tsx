import type { TaskReference } from '@weeklane/domain';
import { RecentlyDeletedScreen } from '../../screens/tasks/RecentlyDeletedScreen';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { Stack } from '../Stack';

export type TaskRoutes = {
  TaskDetail: TaskReference;
  RecentlyDeleted: { boardId: string };
};

export const taskScreens = (
  <Stack.Group>
    <Stack.Screen name="TaskDetail" component={TaskDetailScreen} getId={({ params }) => params.taskId} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} getId={({ params }) => params.boardId} />
  </Stack.Group>
);
