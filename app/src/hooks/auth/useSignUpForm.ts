import { getErrorMessage } from '../../config/errorMessages';
import { useSessionManager } from '../../context/ServicesContext';
import { signUp } from '../../services/api/authApi';
import { useRequest } from '../feedback/useRequest';
import { useEmailField, useNewPasswordField, type ValidatedField } from './useCredentialFields';
import { usePublicApi } from './usePublicApi';

interface SignUpForm {
  emailField: ValidatedField;
  passwordField: ValidatedField;
  isBusy: boolean;
  createAccount: () => void;
}

export function useSignUpForm(initialEmail: string): SignUpForm {
  const api = usePublicApi();
  const sessionManager = useSessionManager();
  const emailField = useEmailField(initialEmail);
  const passwordField = useNewPasswordField();
  const { isBusy, startRequest } = useRequest((error) => {
    const field = error.code === 'email_taken' ? emailField : passwordField;
    field.setErrorMessage(getErrorMessage(error.code));
  });

  function createAccount(): void {
    const email = emailField.validateValue();
    const password = passwordField.validateValue();
    if (email && password) {
      startRequest(async () => sessionManager.signIn(await signUp(api, email, password)));
    }
  }

  return { emailField, passwordField, isBusy, createAccount };
}
