import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/controls/Button';
import { PasswordField } from '../../components/forms/PasswordField';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/primitives/Text';
import { useChangePasswordForm } from '../../hooks/account/useChangePasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const form = useChangePasswordForm();
  const newPasswordInputRef = useRef<TextInput>(null);

  return (
    <Screen header={<StackHeader title="Password" />}>
      <ScrollContent footer={<Button label="Save password" isBusy={form.isBusy} onPress={form.savePassword} />}>
        <ScreenIntro
          icon="lock-outline"
          title={form.hasPassword ? 'Change your password' : 'Set a password'}
          message="You’ll stay signed in here, and your other devices will be signed out."
        />
        {form.hasPassword && (
          <PasswordField
            label="Current password"
            {...form.currentPasswordField.props}
            autoFocus
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => newPasswordInputRef.current?.focus()}
          />
        )}
        <PasswordField
          label="New password"
          {...form.newPasswordField.props}
          inputRef={newPasswordInputRef}
          isNewPassword
          autoFocus={!form.hasPassword}
          returnKeyType="done"
          onSubmitEditing={form.savePassword}
        />
        {form.hasPassword && (
          <Text variant="detail" color="onSurfaceVariant" isCentered>
            If you don’t remember your current one, sign out and tap “Forgot password?” to reset it.
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}
