import type { ReactElement } from 'react';
import { AuthFooterLink } from '../../components/auth/AuthFooterLink';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CredentialFields } from '../../components/auth/CredentialFields';
import { Button } from '../../components/controls/Button';
import { useSignUpForm } from '../../hooks/auth/useSignUpForm';
import type { AuthScreenProps } from '../../navigation/routes';

export function SignUpScreen({ navigation, route }: AuthScreenProps<'SignUp'>): ReactElement {
  const form = useSignUpForm(route.params.email);

  return (
    <AuthLayout
      title="Create your account"
      subtitle="Your calendar and boards, free to start"
      onBack={() => navigation.goBack()}
    >
      <CredentialFields form={form} isNewPassword onSubmit={form.createAccount} />
      <Button label="Sign up" isBusy={form.isBusy} onPress={form.createAccount} />
      <AuthFooterLink question="Have an account?" label="Sign in instead" onPress={() => navigation.goBack()} />
    </AuthLayout>
  );
}
