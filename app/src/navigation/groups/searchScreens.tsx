import { MemberTasksScreen } from '../../screens/myTasks/MemberTasksScreen';
import { MyTasksScreen } from '../../screens/myTasks/MyTasksScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { Stack } from '../Stack';

export type SearchRoutes = {
  Search: undefined;
  MyTasks: undefined;
  MemberTasks: { userId: string };
};

export const searchScreens = (
  <Stack.Group>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="MyTasks" component={MyTasksScreen} />
    <Stack.Screen name="MemberTasks" component={MemberTasksScreen} getId={({ params }) => params.userId} />
  </Stack.Group>
);
