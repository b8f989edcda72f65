import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AttachmentRoutes } from './groups/attachmentScreens';
import type { BoardRoutes } from './groups/boardScreens';
import type { CalendarRoutes } from './groups/calendarScreens';
import type { DeviceCalendarRoutes } from './groups/deviceCalendarScreens';
import type { FirstRunRoutes } from './groups/firstRunScreens';
import type { ImportRoutes } from './groups/importScreens';
import type { NotificationRoutes } from './groups/notificationScreens';
import type { PlannerRoutes } from './groups/plannerScreens';
import type { ProfileRoutes } from './groups/profileScreens';
import type { SearchRoutes } from './groups/searchScreens';
import type { SettingsRoutes } from './groups/settingsScreens';
import type { TaskRoutes } from './groups/taskScreens';
import type { TeamRoutes } from './groups/teamScreens';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  CodeSignIn: { email: string; isPasswordForgotten: boolean };
};

export type TabRoutes = {
  Home: undefined;
  Boards: undefined;
  Schedule: undefined;
  Profile: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & FirstRunRoutes &
  BoardRoutes &
  TaskRoutes &
  SearchRoutes &
  ImportRoutes &
  DeviceCalendarRoutes &
  PlannerRoutes &
  SettingsRoutes &
  ProfileRoutes &
  AttachmentRoutes &
  TeamRoutes &
  NotificationRoutes &
  CalendarRoutes;

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;
export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()`. */
    interface RootParamList extends StackRoutes {}
  }
}
