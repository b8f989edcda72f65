import type { ReactElement } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CodeSentMessage } from '../../components/auth/CodeSentMessage';
import { EmailCodeForm } from '../../components/auth/EmailCodeForm';
import { useCodeSignIn } from '../../hooks/auth/useCodeSignIn';
import type { AuthScreenProps } from '../../navigation/routes';

export function CodeSignInScreen({ navigation, route }: AuthScreenProps<'CodeSignIn'>): ReactElement {
  const { email } = route.params;
  const signInWithCode = useCodeSignIn(route.params);

  return (
    <AuthLayout title="Enter your code" subtitle={<CodeSentMessage email={email} />} onBack={() => navigation.goBack()}>
      <EmailCodeForm email={email} submitLabel="Continue" checkCode={signInWithCode} />
    </AuthLayout>
  );
}
