import { useState } from 'react';
import { requestEmailCode } from '../../services/api/authApi';
import { useConfirmEmail } from '../auth/useConfirmEmail';
import { usePublicApi } from '../auth/usePublicApi';
import { useCurrentUser } from '../data/useCurrentUser';
import { useRequest } from '../feedback/useRequest';
import { useFinishScreen } from './useFinishScreen';

interface EmailVerification {
  email: string;
  isSending: boolean;
  isCodeSent: boolean;
  errorMessage: string | null;
  sendCode: () => void;
  checkCode: (code: string) => Promise<void>;
}

export function useEmailVerification(): EmailVerification {
  const api = usePublicApi();
  const { email } = useCurrentUser();
  const confirmEmail = useConfirmEmail();
  const finishScreen = useFinishScreen();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { isBusy, errorMessage, startRequest } = useRequest();

  function sendCode(): void {
    startRequest(async () => {
      await requestEmailCode(api, email);
      setIsCodeSent(true);
    });
  }

  async function checkCode(code: string): Promise<void> {
    await confirmEmail({ email, code });
    finishScreen('Your e-mail is verified.');
  }

  return { email, isSending: isBusy, isCodeSent, errorMessage, sendCode, checkCode };
}
