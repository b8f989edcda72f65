import type { ReactElement } from 'react';
import { ChangeEmailScreen } from '../screens/account/ChangeEmailScreen';
import { FirstRunCodeScreen } from '../screens/auth/FirstRunCodeScreen';
import { FirstRunProfileScreen } from '../screens/auth/FirstRunProfileScreen';
import { FirstRunTimeZoneScreen } from '../screens/auth/FirstRunTimeZoneScreen';
import { Stack } from './Stack';

export function renderFirstRunScreens(isEmailVerified: boolean): ReactElement {
  return (
    <>
      {!isEmailVerified && (
        <>
          <Stack.Screen name="FirstRunCode" component={FirstRunCodeScreen} />
          <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        </>
      )}
      <Stack.Screen name="FirstRunProfile" component={FirstRunProfileScreen} />
      <Stack.Screen name="FirstRunTimeZone" component={FirstRunTimeZoneScreen} />
    </>
  );
}
