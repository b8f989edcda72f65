import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { ChangeEmailScreen } from '../screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { VerifyEmailScreen } from '../screens/account/VerifyEmailScreen';
import { ImageViewerScreen } from '../screens/attachments/ImageViewerScreen';
import { ArchivedBoardsScreen } from '../screens/boards/ArchivedBoardsScreen';
import { BoardSettingsScreen } from '../screens/boardSettings/BoardSettingsScreen';
import { EventEditorScreen } from '../screens/calendar/EventEditorScreen';
import { NewEventScreen } from '../screens/calendar/NewEventScreen';
import { OverdueTasksScreen } from '../screens/calendar/OverdueTasksScreen';
import { DeviceCalendarsScreen } from '../screens/deviceCalendars/DeviceCalendarsScreen';
import { CalendarFeedScreen } from '../screens/feed/CalendarFeedScreen';
import { CalendarImportScreen } from '../screens/imports/CalendarImportScreen';
import { TrelloImportScreen } from '../screens/imports/TrelloImportScreen';
import { InviteScreen } from '../screens/invites/InviteScreen';
import { JoinBoardScreen } from '../screens/invites/JoinBoardScreen';
import { MemberTasksScreen } from '../screens/myTasks/MemberTasksScreen';
import { MyTasksScreen } from '../screens/myTasks/MyTasksScreen';
import { InboxScreen } from '../screens/notifications/InboxScreen';
import { PlanWeekScreen } from '../screens/planner/PlanWeekScreen';
import { PaywallScreen } from '../screens/plans/PaywallScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimeZoneScreen } from '../screens/settings/TimeZoneScreen';
import { UnsentChangesScreen } from '../screens/sync/UnsentChangesScreen';
import { RecentlyDeletedScreen } from '../screens/tasks/RecentlyDeletedScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { WorkspaceScreen } from '../screens/workspace/WorkspaceScreen';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** Slides up like a modal. A native iOS modal would cover the app's sheets and toasts. */
const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 280 };

/** From iOS 26 a swipe anywhere goes back by default, which conflicts with horizontal paging and panning. */
const EDGE_SWIPE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

export const mainScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="ArchivedBoards" component={ArchivedBoardsScreen} />
    <Stack.Screen name="BoardSettings" component={BoardSettingsScreen} />
    <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="DeviceCalendars" component={DeviceCalendarsScreen} />
    <Stack.Screen
      name="ImageViewer"
      component={ImageViewerScreen}
      options={{ ...EDGE_SWIPE_OPTIONS, animation: 'fade', animationDuration: 200 }}
    />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="MemberTasks" component={MemberTasksScreen} getId={({ params }) => params.userId} />
    <Stack.Screen name="MyTasks" component={MyTasksScreen} />
    <Stack.Screen name="OverdueTasks" component={OverdueTasksScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} getId={({ params }) => params.boardId} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="TaskDetail" component={TaskDetailScreen} getId={({ params }) => params.taskId} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
    <Stack.Screen name="TrelloImport" component={TrelloImportScreen} />
    <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen
      name="Workspace"
      component={WorkspaceScreen}
      getId={({ params }) => params.boardId}
      options={EDGE_SWIPE_OPTIONS}
    />
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen
        name="EventEditor"
        component={EventEditorScreen}
        getId={({ params }) => `${params.eventId}:${params.originalStart ?? ''}`}
      />
      <Stack.Screen name="JoinBoard" component={JoinBoardScreen} getId={({ params }) => params?.code} />
      <Stack.Screen name="NewEvent" component={NewEventScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="PlanWeek" component={PlanWeekScreen} />
    </Stack.Group>
  </>
);
