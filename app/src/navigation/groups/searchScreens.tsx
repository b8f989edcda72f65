import { SearchScreen } from '../../screens/search/SearchScreen';
import { Stack } from '../Stack';

export type SearchRoutes = {
  Search: undefined;
};

export const searchScreens = (
  <Stack.Group>
    <Stack.Screen name="Search" component={SearchScreen} />
  </Stack.Group>
);
