import { CalendarFeedScreen } from '../../screens/feed/CalendarFeedScreen';
import { CalendarImportScreen } from '../../screens/imports/CalendarImportScreen';
import { TrelloImportScreen } from '../../screens/imports/TrelloImportScreen';
import { Stack } from '../Stack';

export type ImportRoutes = {
  CalendarFeed: undefined;
  CalendarImport: undefined;
  TrelloImport: undefined;
};

export const importScreens = (
  <Stack.Group>
    <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
    <Stack.Screen name="TrelloImport" component={TrelloImportScreen} />
  </Stack.Group>
);
