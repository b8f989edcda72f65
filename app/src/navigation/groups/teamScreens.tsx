import { ArchivedBoardsScreen } from '../../screens/boards/ArchivedBoardsScreen';
import { BoardSettingsScreen } from '../../screens/boardSettings/BoardSettingsScreen';
import { InviteScreen } from '../../screens/invites/InviteScreen';
import { JoinBoardScreen } from '../../screens/invites/JoinBoardScreen';
import { MODAL_OPTIONS, Stack } from '../Stack';

export type TeamRoutes = {
  ArchivedBoards: undefined;
  BoardSettings: { boardId: string };
  Invite: { boardId: string };
  JoinBoard: { code: string } | undefined;
};

export const teamScreens = (
  <Stack.Group>
    <Stack.Screen name="ArchivedBoards" component={ArchivedBoardsScreen} />
    <Stack.Screen name="BoardSettings" component={BoardSettingsScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen
      name="JoinBoard"
      component={JoinBoardScreen}
      options={MODAL_OPTIONS}
      getId={({ params }) => params?.code}
    />
  </Stack.Group>
);
