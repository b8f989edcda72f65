import { BoardSettingsScreen } from '../../screens/boardSettings/BoardSettingsScreen';
import { Stack } from '../Stack';

export type TeamRoutes = {
  BoardSettings: { boardId: string };
};

export const teamScreens = (
  <Stack.Group>
    <Stack.Screen name="BoardSettings" component={BoardSettingsScreen} />
  </Stack.Group>
);
