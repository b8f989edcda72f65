import type { TaskReference } from '@weeklane/domain';
import { UnsentChangesScreen } from '../../screens/sync/UnsentChangesScreen';
import { RecentlyDeletedScreen } from '../../screens/tasks/RecentlyDeletedScreen';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { Stack } from '../Stack';

export type TaskRoutes = {
  /** With `commentId` the screen scrolls to that comment. */
  TaskDetail: TaskReference & { commentId?: string };
  RecentlyDeleted: { boardId: string };
  UnsentChanges: undefined;
};

export const taskScreens = (
  <Stack.Group>
    <Stack.Screen name="TaskDetail" component={TaskDetailScreen} getId={({ params }) => params.taskId} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} getId={({ params }) => params.boardId} />
    <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
  </Stack.Group>
);
