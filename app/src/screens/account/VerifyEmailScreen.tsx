import type { ReactElement } from 'react';
import { EmailCodeStep } from '../../components/account/EmailCodeStep';
import { Button } from '../../components/controls/Button';
import { FieldError } from '../../components/forms/FieldError';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/primitives/Text';
import { useEmailVerification } from '../../hooks/account/useEmailVerification';
import type { StackScreenProps } from '../../navigation/routes';

export function VerifyEmailScreen({ navigation }: StackScreenProps<'VerifyEmail'>): ReactElement {
  const verification = useEmailVerification();

  return (
    <Screen header={<StackHeader title="Verify e-mail" />}>
      <ScrollContent>
        {verification.isCodeSent ? (
          <EmailCodeStep email={verification.email} checkCode={verification.checkCode} />
        ) : (
          <>
            <ScreenIntro
              icon="email-check-outline"
              title="Verify your address"
              message={
                <>
                  {'We’ll send a code to\n'}
                  <Text variant="bodyStrong">{verification.email}</Text>
                </>
              }
            />
            <FieldError message={verification.errorMessage} />
            <Button label="Send code" isBusy={verification.isSending} onPress={verification.sendCode} />
            <Button label="Use a different address" variant="link" onPress={() => navigation.replace('ChangeEmail')} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
