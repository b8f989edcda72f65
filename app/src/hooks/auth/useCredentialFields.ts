import { emailSchema, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@weeklane/domain';
import { useState } from 'react';
import { z } from 'zod';

export interface ValidatedField {
  /** Spread these on a TextField. */
  props: { value: string; errorMessage: string | null; onChangeText: (text: string) => void };
  /** Returns the parsed value, or shows the field's error and returns undefined. */
  validateValue: () => string | undefined;
  setErrorMessage: (message: string | null) => void;
}

function useValidatedField(schema: z.ZodType<string>, invalidMessage: string, initialValue = ''): ValidatedField {
  const [value, setValue] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function onChangeText(text: string): void {
    setValue(text);
    setErrorMessage(null);
  }

  function validateValue(): string | undefined {
    const result = schema.safeParse(value);
    setErrorMessage(result.success ? null : invalidMessage);
    return result.data;
  }

  return { props: { value, errorMessage, onChangeText }, validateValue, setErrorMessage };
}

export function useEmailField(initialValue = ''): ValidatedField {
  return useValidatedField(emailSchema, 'Enter your e-mail address, like name@example.com.', initialValue);
}

export function useCurrentPasswordField(): ValidatedField {
  return useValidatedField(z.string().min(1), 'Enter your password.');
}

export function useNewPasswordField(): ValidatedField {
  return useValidatedField(newPasswordSchema, `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`);
}
