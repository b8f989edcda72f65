import { EMAIL_CODE_LENGTH } from '@weeklane/domain';
import { useState } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { requestEmailCode } from '../../services/api/authApi';
import { useRequest } from '../feedback/useRequest';
import { usePublicApi } from './usePublicApi';

interface EmailCodeForm {
  code: string;
  errorMessage: string | null;
  isChecking: boolean;
  isResending: boolean;
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

/** Submits by itself when the last digit is typed, pasted or filled in by the system. */
export function useEmailCodeForm(email: string, checkCode: (code: string) => Promise<void>): EmailCodeForm {
  const api = usePublicApi();
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const checkRequest = useRequest();
  const resendRequest = useRequest();

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    setCode(digits);
    checkRequest.clearError();
    resendRequest.clearError();
    if (digits.length === EMAIL_CODE_LENGTH && digits !== code) {
      checkRequest.startRequest(() => checkCode(digits));
    }
  }

  function resendCode(): void {
    changeCode('');
    resendRequest.startRequest(async () => {
      await requestEmailCode(api, email);
      showToast({ message: 'A new code is on its way.' });
    });
  }

  return {
    code,
    errorMessage: checkRequest.errorMessage ?? resendRequest.errorMessage,
    isChecking: checkRequest.isBusy,
    isResending: resendRequest.isBusy,
    changeCode,
    submitCode: () => checkRequest.startRequest(() => checkCode(code)),
    resendCode,
  };
}
