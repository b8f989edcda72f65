import { ChangeEmailScreen } from '../../screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { VerifyEmailScreen } from '../../screens/account/VerifyEmailScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TimeZoneScreen } from '../../screens/settings/TimeZoneScreen';
import { Stack } from '../Stack';

export type SettingsRoutes = {
  Settings: undefined;
  TimeZone: undefined;
  Privacy: undefined;
  VerifyEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
