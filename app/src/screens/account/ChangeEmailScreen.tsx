import type { ReactElement } from 'react';
import { EmailCodeStep } from '../../components/account/EmailCodeStep';
import { NewEmailStep } from '../../components/account/NewEmailStep';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { useChangeEmailForm } from '../../hooks/account/useChangeEmailForm';

export function ChangeEmailScreen(): ReactElement {
  const form = useChangeEmailForm();
  const { pendingChange } = form;

  return (
    <Screen header={<StackHeader title="Change e-mail" />}>
      <ScrollContent
        footer={!pendingChange && <Button label="Send code" isBusy={form.isSending} onPress={form.sendCode} />}
      >
        {pendingChange ? (
          <>
            <EmailCodeStep
              email={pendingChange.email}
              checkCode={(code) => form.confirmChange({ ...pendingChange, code })}
            />
            <Button label="Use a different address" variant="link" onPress={form.cancelChange} />
          </>
        ) : (
          <NewEmailStep form={form} />
        )}
      </ScrollContent>
    </Screen>
  );
}
