import { EMAIL_CODE_LIFETIME_MINUTES } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { EmailCodeForm } from '../auth/EmailCodeForm';
import { ScreenIntro } from '../layout/ScreenIntro';

interface EmailCodeStepProps {
  /** The address to which a code has already been sent. */
  email: string;
  checkCode: (code: string) => Promise<void>;
}

export function EmailCodeStep({ email, checkCode }: EmailCodeStepProps): ReactElement {
  return (
    <>
      <ScreenIntro
        icon="email-fast-outline"
        title="Check your e-mail"
        message={`We sent a code to ${email}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <EmailCodeForm email={email} submitLabel="Confirm" checkCode={checkCode} />
    </>
  );
}
