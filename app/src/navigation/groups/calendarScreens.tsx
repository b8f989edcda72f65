import { EventEditorScreen } from '../../screens/calendar/EventEditorScreen';
import { MODAL_OPTIONS, Stack } from '../Stack';

export type CalendarRoutes = {
  EventEditor: { eventId: string };
};

export const calendarScreens = (
  <Stack.Group>
    <Stack.Screen
      name="EventEditor"
      component={EventEditorScreen}
      getId={({ params }) => params.eventId}
      options={MODAL_OPTIONS}
    />
  </Stack.Group>
);
