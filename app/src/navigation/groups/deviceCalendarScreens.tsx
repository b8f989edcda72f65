import { DeviceCalendarsScreen } from '../../screens/deviceCalendars/DeviceCalendarsScreen';
import { Stack } from '../Stack';

export type DeviceCalendarRoutes = {
  DeviceCalendars: undefined;
};

export const deviceCalendarScreens = <Stack.Screen name="DeviceCalendars" component={DeviceCalendarsScreen} />;
