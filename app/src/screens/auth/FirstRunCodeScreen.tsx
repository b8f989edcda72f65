import type { ReactElement } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CodeSentMessage } from '../../components/auth/CodeSentMessage';
import { EmailCodeForm } from '../../components/auth/EmailCodeForm';
import { ButtonPair } from '../../components/controls/ButtonPair';
import { useConfirmEmail } from '../../hooks/auth/useConfirmEmail';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import type { StackScreenProps } from '../../navigation/routes';

/** The navigator removes this screen as soon as the address is verified. */
export function FirstRunCodeScreen({ navigation }: StackScreenProps<'FirstRunCode'>): ReactElement {
  const { email } = useCurrentUser();
  const confirmEmail = useConfirmEmail();

  return (
    <AuthLayout title="Verify your address" subtitle={<CodeSentMessage email={email} />}>
      <EmailCodeForm email={email} submitLabel="Verify" checkCode={(code) => confirmEmail({ email, code })} />
      <ButtonPair
        first={{ label: 'Change e-mail', variant: 'secondary', onPress: () => navigation.navigate('ChangeEmail') }}
        second={{ label: 'Skip for now', variant: 'secondary', onPress: () => navigation.replace('FirstRunProfile') }}
      />
    </AuthLayout>
  );
}
