import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { SessionEffects } from '../components/providers/SessionEffects';
import { useCurrentUser } from '../hooks/data/useCurrentUser';
import { useSyncTriggers } from '../hooks/data/useSyncTriggers';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import type { PasswordPrompt } from '../store/SessionManager';
import { renderFirstRunScreens } from './firstRunScreens';
import { mainScreens } from './mainScreens';
import { renderScreenLayout } from './renderScreenLayout';
import { Stack } from './Stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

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
        <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
          {user.hasProfile ? mainScreens : renderFirstRunScreens(user.emailVerified)}
        </Stack.Navigator>
        {isNavigationReady && user.hasProfile && <SessionEffects />}
      </BottomSheetModalProvider>
    </ThemedNavigationContainer>
  );
}
