import { getErrorMessage } from '../../config/errorMessages';
import { useSessionManager } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import { changePassword } from '../../services/api/authApi';
import { useRequest } from '../feedback/useRequest';
import { useNewPasswordField, type ValidatedField } from './useCredentialFields';

interface NewPasswordForm {
  passwordField: ValidatedField;
  isBusy: boolean;
  savePassword: () => void;
  dismissPrompt: () => void;
}

export function useNewPasswordForm(): NewPasswordForm {
  const { api } = useSession();
  const sessionManager = useSessionManager();
  const showToast = useShowToast();
  const passwordField = useNewPasswordField();
  const { isBusy, startRequest } = useRequest((error) => passwordField.setErrorMessage(getErrorMessage(error.code)));

  function savePassword(): void {
    const password = passwordField.validateValue();
    if (password) {
      startRequest(async () => {
        await changePassword(api, { password });
        sessionManager.dismissPasswordPrompt();
        showToast({ message: 'Your new password is saved.' });
      });
    }
  }

  return { passwordField, isBusy, savePassword, dismissPrompt: () => sessionManager.dismissPasswordPrompt() };
}
