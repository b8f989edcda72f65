import { WorkspaceScreen } from '../../screens/workspace/WorkspaceScreen';
import { Stack } from '../Stack';

export type BoardRoutes = {
  Workspace: { boardId: string };
};

export const boardScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Workspace"
      component={WorkspaceScreen}
      getId={({ params }) => params.boardId}
      // From iOS 26 a swipe anywhere goes back by default, which conflicts with paging to the previous column.
      options={{ fullScreenGestureEnabled: false }}
    />
  </Stack.Group>
);
