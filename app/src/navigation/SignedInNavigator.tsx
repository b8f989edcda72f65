import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { SessionEffects } from '../components/providers/SessionEffects';
import { useCurrentUser } from '../hooks/data/useCurrentUser';
import { useSyncTriggers } from '../hooks/data/useSyncTriggers';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import type { PasswordPrompt } from '../store/SessionManager';
import { attachmentScreens } from './groups/attachmentScreens';
import { boardScreens } from './groups/boardScreens';
import { calendarScreens } from './groups/calendarScreens';
import { deviceCalendarScreens } from './groups/deviceCalendarScreens';
import { renderFirstRunScreens } from './groups/firstRunScreens';
import { importScreens } from './groups/importScreens';
import { notificationScreens } from './groups/notificationScreens';
import { plannerScreens } from './groups/plannerScreens';
import { profileScreens } from './groups/profileScreens';
import { searchScreens } from './groups/searchScreens';
import { settingsScreens } from './groups/settingsScreens';
import { taskScreens } from './groups/taskScreens';
import { teamScreens } from './groups/teamScreens';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const mainScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {boardScreens}
    {taskScreens}
    {calendarScreens}
    {notificationScreens}
    {teamScreens}
    {attachmentScreens}
    {profileScreens}
    {settingsScreens}
    {searchScreens}
    {importScreens}
    {deviceCalendarScreens}
    {plannerScreens}
  </>
);

export function SignedInNavigator({ passwordPrompt }: { passwordPrompt: PasswordPrompt | null }): ReactElement {
  const user = useCurrentUser();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useSyncTriggers();

  if (passwordPrompt) {
    return <NewPasswordScreen reason={passwordPrompt} />;
  }
  return (
    <ThemedNavigationContainer onReady={() => setIsNavigationReady(true)}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {user.hasProfile ? mainScreens : renderFirstRunScreens(user.emailVerified)}
        </Stack.Navigator>
        {isNavigationReady && user.hasProfile && <SessionEffects />}
      </BottomSheetModalProvider>
    </ThemedNavigationContainer>
  );
}
