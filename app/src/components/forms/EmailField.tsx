import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
