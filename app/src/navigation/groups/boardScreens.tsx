import { WorkspaceScreen } from '../../screens/workspace/WorkspaceScreen';
import { Stack } from '../Stack';

export type BoardRoutes = {
  Workspace: { boardId: string };
};

export const boardScreens = (
  <Stack.Group>
    <Stack.Screen name="Workspace" component={WorkspaceScreen} getId={({ params }) => params.boardId} />
  </Stack.Group>
);
