import { EMAIL_CODE_LIFETIME_MINUTES } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailCodeForm } from '../../components/auth/EmailCodeForm';
import { useCodeSignIn } from '../../hooks/auth/useCodeSignIn';
import type { AuthScreenProps } from '../../navigation/routes';

export function CodeSignInScreen({ navigation, route }: AuthScreenProps<'CodeSignIn'>): ReactElement {
  const { email } = route.params;
  const signInWithCode = useCodeSignIn(route.params);

  return (
    <AuthLayout
      title="Check your e-mail"
      subtitle={`We sent a code to ${email}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
      onBack={() => navigation.goBack()}
    >
      <EmailCodeForm email={email} submitLabel="Continue" checkCode={signInWithCode} />
    </AuthLayout>
  );
}
