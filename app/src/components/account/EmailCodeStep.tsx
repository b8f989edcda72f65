import type { ReactElement } from 'react';
import { CodeSentMessage } from '../auth/CodeSentMessage';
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
      <ScreenIntro icon="email-fast-outline" title="Enter your code" message={<CodeSentMessage email={email} />} />
      <EmailCodeForm email={email} submitLabel="Confirm" checkCode={checkCode} />
    </>
  );
}
