import { useState } from 'react';
import { getErrorMessage } from '../../config/errorMessages';
import { useSession } from '../../context/SessionContext';
import { changePassword } from '../../services/api/authApi';
import { useCurrentPasswordField, useNewPasswordField, type ValidatedField } from '../auth/useCredentialFields';
import { useCurrentUser } from '../data/useCurrentUser';
import { useRequest } from '../feedback/useRequest';
import { useFinishScreen } from './useFinishScreen';

interface ChangePasswordForm {
  /** As of opening the form, so that saving a first password adds no field to the closing screen. */
  hasPassword: boolean;
  currentPasswordField: ValidatedField;
  newPasswordField: ValidatedField;
  isBusy: boolean;
  savePassword: () => void;
}

export function useChangePasswordForm(): ChangePasswordForm {
  const { api } = useSession();
  const [hasPassword] = useState(useCurrentUser().hasPassword);
  const finishScreen = useFinishScreen();
  const currentPasswordField = useCurrentPasswordField();
  const newPasswordField = useNewPasswordField();
  const { isBusy, startRequest } = useRequest((error) => {
    const rejectedField = error.code === 'wrong_password' && hasPassword ? currentPasswordField : newPasswordField;
    rejectedField.setErrorMessage(getErrorMessage(error.code));
  });

  function savePassword(): void {
    const currentPassword = hasPassword ? currentPasswordField.validateValue() : undefined;
    const password = newPasswordField.validateValue();
    if (password && (currentPassword || !hasPassword)) {
      startRequest(async () => {
        await changePassword(api, { password, currentPassword });
        finishScreen('Your new password is saved.');
      });
    }
  }

  return { hasPassword, currentPasswordField, newPasswordField, isBusy, savePassword };
}
