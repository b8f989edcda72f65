import { EMAIL_CODE_LENGTH } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useEmailCodeForm } from '../../hooks/auth/useEmailCodeForm';
import { Button } from '../controls/Button';
import { CodeField } from '../forms/CodeField';
import { AuthFooterLink } from './AuthFooterLink';

interface EmailCodeFormProps {
  /** The address to which a code has already been sent. */
  email: string;
  submitLabel: string;
  checkCode: (code: string) => Promise<void>;
}

export function EmailCodeForm({ email, submitLabel, checkCode }: EmailCodeFormProps): ReactElement {
  const form = useEmailCodeForm(email, checkCode);
  return (
    <>
      <CodeField
        label={`${EMAIL_CODE_LENGTH}-digit code`}
        placeholder={'–'.repeat(EMAIL_CODE_LENGTH)}
        value={form.code}
        onChangeText={form.changeCode}
        errorMessage={form.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        returnKeyType="done"
        autoFocus
      />
      <Button
        label={submitLabel}
        isBusy={form.isChecking}
        isDisabled={form.code.length < EMAIL_CODE_LENGTH}
        onPress={form.submitCode}
      />
      <AuthFooterLink
        question="No e-mail yet?"
        label="Send a new code"
        isBusy={form.isResending}
        onPress={form.resendCode}
      />
    </>
  );
}
