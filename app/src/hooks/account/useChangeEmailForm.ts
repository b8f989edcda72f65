import { DomainError, type EmailChangeRequest } from '@weeklane/domain';
import { useState } from 'react';
import { getErrorMessage } from '../../config/errorMessages';
import { requestEmailCode } from '../../services/api/authApi';
import { useConfirmEmail } from '../auth/useConfirmEmail';
import { useCurrentPasswordField, useEmailField, type ValidatedField } from '../auth/useCredentialFields';
import { usePublicApi } from '../auth/usePublicApi';
import { useCurrentUser } from '../data/useCurrentUser';
import { useDraft } from '../data/useDraft';
import { useRequest } from '../feedback/useRequest';
import { useFinishScreen } from './useFinishScreen';

type PendingEmailChange = Omit<EmailChangeRequest, 'code'>;

export interface ChangeEmailForm {
  currentEmail: string;
  emailField: ValidatedField;
  passwordField: ValidatedField;
  requiresPassword: boolean;
  isSending: boolean;
  /** Set once a code has been sent to the new address. */
  pendingChange: PendingEmailChange | null;
  sendCode: () => void;
  confirmChange: (request: EmailChangeRequest) => Promise<void>;
  cancelChange: () => void;
}

function useDraftEmailField(): ValidatedField {
  const [draft, setDraft] = useDraft('newEmail');
  const field = useEmailField(draft);

  function onChangeText(text: string): void {
    field.props.onChangeText(text);
    setDraft(text);
  }

  return { ...field, props: { ...field.props, onChangeText } };
}

export function useChangeEmailForm(): ChangeEmailForm {
  const api = usePublicApi();
  const user = useCurrentUser();
  const confirmEmail = useConfirmEmail();
  const finishScreen = useFinishScreen();
  const emailField = useDraftEmailField();
  const passwordField = useCurrentPasswordField();
  const [pendingChange, setPendingChange] = useState<PendingEmailChange | null>(null);
  const codeRequest = useRequest((error) => emailField.setErrorMessage(getErrorMessage(error.code)));
  const requiresPassword = user.emailVerified && user.hasPassword;

  function sendCode(): void {
    const email = emailField.validateValue();
    const currentPassword = requiresPassword ? passwordField.validateValue() : undefined;
    if (email === user.email) {
      emailField.setErrorMessage('That’s already your address.');
    } else if (email && (currentPassword || !requiresPassword)) {
      codeRequest.startRequest(async () => {
        await requestEmailCode(api, email);
        setPendingChange({ email, currentPassword });
      });
    }
  }

  /** Returns to the first step for a rejection of one of its fields, and rethrows any other error. */
  function showFieldRejection(error: unknown): void {
    if (!(error instanceof DomainError) || !['email_taken', 'wrong_password'].includes(error.code)) {
      throw error;
    }
    const rejectedField = error.code === 'email_taken' ? emailField : passwordField;
    rejectedField.setErrorMessage(getErrorMessage(error.code));
    setPendingChange(null);
  }

  async function confirmChange(request: EmailChangeRequest): Promise<void> {
    await confirmEmail(request);
    emailField.props.onChangeText('');
    finishScreen('Your e-mail is changed.');
  }

  return {
    currentEmail: user.email,
    emailField,
    passwordField,
    requiresPassword,
    isSending: codeRequest.isBusy,
    pendingChange,
    sendCode,
    confirmChange: (request) => confirmChange(request).catch(showFieldRejection),
    cancelChange: () => setPendingChange(null),
  };
}
