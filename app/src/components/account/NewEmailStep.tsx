import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { ChangeEmailForm } from '../../hooks/account/useChangeEmailForm';
import { EmailField } from '../forms/EmailField';
import { PasswordField } from '../forms/PasswordField';
import { ScreenIntro } from '../layout/ScreenIntro';

export function NewEmailStep({ form }: { form: ChangeEmailForm }): ReactElement {
  const passwordInputRef = useRef<TextInput>(null);
  return (
    <>
      <ScreenIntro
        icon="email-edit-outline"
        title="What’s your new address?"
        message={`You sign in with ${form.currentEmail} until you confirm the new one.`}
      />
      <EmailField
        label="New e-mail"
        {...form.emailField.props}
        autoFocus
        returnKeyType={form.requiresPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={form.requiresPassword ? () => passwordInputRef.current?.focus() : form.sendCode}
      />
      {form.requiresPassword && (
        <PasswordField
          label="Current password"
          {...form.passwordField.props}
          inputRef={passwordInputRef}
          returnKeyType="send"
          onSubmitEditing={form.sendCode}
        />
      )}
    </>
  );
}
