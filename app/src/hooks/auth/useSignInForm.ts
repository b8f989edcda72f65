import { useState } from 'react';
import { useStore } from 'zustand';
import { getErrorMessage } from '../../config/errorMessages';
import { useSessionManager } from '../../context/ServicesContext';
import type { AuthRoutes } from '../../navigation/routes';
import { requestEmailCode, signInWithPassword } from '../../services/api/authApi';
import { useRequest } from '../feedback/useRequest';
import { useCurrentPasswordField, useEmailField, type ValidatedField } from './useCredentialFields';
import { usePublicApi } from './usePublicApi';

interface SignInForm {
  emailField: ValidatedField;
  passwordField: ValidatedField;
  hasSessionExpired: boolean;
  isSigningIn: boolean;
  isSendingCode: boolean;
  isSendingResetCode: boolean;
  signIn: () => void;
  sendCode: (options: { isPasswordForgotten: boolean }) => void;
}

export function useSignInForm(onCodeSent: (params: AuthRoutes['CodeSignIn']) => void): SignInForm {
  const api = usePublicApi();
  const sessionManager = useSessionManager();
  const expiredEmail = useStore(sessionManager.store, (state) =>
    state.status === 'signedOut' ? state.expiredEmail : null,
  );
  const emailField = useEmailField(expiredEmail ?? '');
  const passwordField = useCurrentPasswordField();
  const signInRequest = useRequest((error) => passwordField.setErrorMessage(getErrorMessage(error.code)));
  const codeRequest = useRequest((error) => emailField.setErrorMessage(getErrorMessage(error.code)));
  const [isResetCode, setIsResetCode] = useState(false);

  function signIn(): void {
    const email = emailField.validateValue();
    const password = passwordField.validateValue();
    if (email && password) {
      signInRequest.startRequest(async () => sessionManager.signIn(await signInWithPassword(api, email, password)));
    }
  }

  function sendCode({ isPasswordForgotten }: { isPasswordForgotten: boolean }): void {
    const email = emailField.validateValue();
    passwordField.setErrorMessage(null);
    if (email) {
      codeRequest.startRequest(async () => {
        setIsResetCode(isPasswordForgotten);
        await requestEmailCode(api, email);
        onCodeSent({ email, isPasswordForgotten });
      });
    }
  }

  return {
    emailField,
    passwordField,
    hasSessionExpired: expiredEmail !== null,
    isSigningIn: signInRequest.isBusy,
    isSendingCode: codeRequest.isBusy && !isResetCode,
    isSendingResetCode: codeRequest.isBusy && isResetCode,
    signIn,
    sendCode,
  };
}
