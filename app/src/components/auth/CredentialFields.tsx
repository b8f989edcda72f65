import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { ValidatedField } from '../../hooks/auth/useCredentialFields';
import { EmailField } from '../forms/EmailField';
import { PasswordField } from '../forms/PasswordField';

interface CredentialFieldsProps {
  form: { emailField: ValidatedField; passwordField: ValidatedField };
  isNewPassword?: boolean;
  onSubmit: () => void;
}

export function CredentialFields({ form, isNewPassword, onSubmit }: CredentialFieldsProps): ReactElement {
  const passwordInputRef = useRef<TextInput>(null);
  return (
    <>
      <EmailField
        label="E-mail"
        {...form.emailField.props}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        label="Password"
        {...form.passwordField.props}
        inputRef={passwordInputRef}
        isNewPassword={isNewPassword}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
