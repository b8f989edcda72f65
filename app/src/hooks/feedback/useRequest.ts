import { DomainError } from '@weeklane/domain';
import { useRef, useState } from 'react';
import { getErrorMessage } from '../../config/errorMessages';

export interface RequestState {
  isBusy: boolean;
  errorCode: string | null;
  errorMessage: string | null;
  /** Does nothing while an earlier request is still running. */
  startRequest: (sendRequest: () => Promise<void>) => void;
  clearError: () => void;
}

/** Tracks an action that needs the server's response. A DomainError becomes state; any other error is rethrown. */
export function useRequest(onError?: (error: DomainError) => void): RequestState {
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  async function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorCode(null);
    try {
      await sendRequest();
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      setErrorCode(error.code);
      onError?.(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    errorCode,
    errorMessage: errorCode && getErrorMessage(errorCode),
    startRequest: (sendRequest) => {
      if (!isRunningRef.current) {
        void runRequest(sendRequest);
      }
    },
    clearError: () => setErrorCode(null),
  };
}
