import type { ReactElement } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/controls/Button';
import { PasswordField } from '../../components/forms/PasswordField';
import { useNewPasswordForm } from '../../hooks/auth/useNewPasswordForm';
import type { PasswordPrompt } from '../../store/SessionManager';

const SUBTITLES: Record<PasswordPrompt, string> = {
  forgotten: 'You’re signed in. Saving a new password signs out your other devices.',
  cleared: 'Your address is now verified. To keep your account safe, we removed the password that was set before.',
};

export function NewPasswordScreen({ reason }: { reason: PasswordPrompt }): ReactElement {
  const form = useNewPasswordForm();

  return (
    <AuthLayout title="Set a new password" subtitle={SUBTITLES[reason]}>
      <PasswordField
        label="New password"
        {...form.passwordField.props}
        isNewPassword
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.savePassword}
      />
      <Button label="Save password" isBusy={form.isBusy} onPress={form.savePassword} />
      <Button label="Not now" variant="link" onPress={form.dismissPrompt} />
    </AuthLayout>
  );
}
