import type { EventFields } from '@weeklane/domain';
import { EventEditorScreen } from '../../screens/calendar/EventEditorScreen';
import { NewEventScreen } from '../../screens/calendar/NewEventScreen';
import { OverdueTasksScreen } from '../../screens/calendar/OverdueTasksScreen';
import { MODAL_OPTIONS, Stack } from '../Stack';

export type CalendarRoutes = {
  /** `originalStart` selects an occurrence of a series; the default is the first. */
  EventEditor: { eventId: string; originalStart?: string | null };
  NewEvent: { initialFields: EventFields };
  OverdueTasks: undefined;
};

export const calendarScreens = (
  <Stack.Group>
    <Stack.Screen
      name="EventEditor"
      component={EventEditorScreen}
      getId={({ params }) => `${params.eventId}:${params.originalStart ?? ''}`}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="NewEvent" component={NewEventScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="OverdueTasks" component={OverdueTasksScreen} />
  </Stack.Group>
);
