import { MIN_PASSWORD_LENGTH } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps extends TextFieldProps {
  /** Makes the password manager suggest a password instead of filling one. */
  isNewPassword?: boolean;
}

export function PasswordField({ isNewPassword, ...fieldProps }: PasswordFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      placeholder={isNewPassword ? `${MIN_PASSWORD_LENGTH}+ characters` : undefined}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      textContentType={isNewPassword ? 'newPassword' : 'password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="onSurfaceVariant"
          iconSize={22}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
