import { EMAIL_CODE_LIFETIME_MINUTES } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { Text } from '../primitives/Text';

/** Inline content for a Text. `email` has its own line, so that a typo in it is easy to see. */
export function CodeSentMessage({ email }: { email: string }): ReactElement {
  return (
    <>
      {'We sent a code to\n'}
      <Text variant="bodyStrong">{email}</Text>
      {`\nIt works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
    </>
  );
}
