import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EventFields, PlanLimitCode, TaskReference } from '@weeklane/domain';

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

export type FirstRunRoutes = {
  FirstRunCode: undefined;
  FirstRunProfile: { timeZone: string } | undefined;
  FirstRunTimeZone: { timeZone: string };
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ArchivedBoards: undefined;
  BoardSettings: { boardId: string };
  CalendarFeed: undefined;
  CalendarImport: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  DeviceCalendars: undefined;
  /** `originalStart` selects an occurrence of a series; the default is the first. */
  EventEditor: { eventId: string; originalStart?: string | null };
  ImageViewer: { taskId: string; attachmentId: string };
  Inbox: undefined;
  Invite: { boardId: string };
  JoinBoard: { code: string } | undefined;
  MemberTasks: { userId: string };
  MyTasks: undefined;
  NewEvent: { initialFields: EventFields };
  OverdueTasks: undefined;
  /** `isOwnerLimit` is true when `limitCode` belongs to the plan of a board owner other than the user. */
  Paywall: { limitCode?: PlanLimitCode; isOwnerLimit?: boolean } | undefined;
  PlanWeek: undefined;
  Privacy: undefined;
  RecentlyDeleted: { boardId: string };
  Search: undefined;
  Settings: undefined;
  /** With `commentId` the screen scrolls to that comment. */
  TaskDetail: TaskReference & { commentId?: string };
  TimeZone: undefined;
  TrelloImport: undefined;
  UnsentChanges: undefined;
  VerifyEmail: undefined;
  Workspace: { boardId: string };
};

export type StackRoutes = FirstRunRoutes & MainRoutes;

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
