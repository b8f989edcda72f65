import type { DomainError } from '@weeklane/domain';
import { useCallback } from 'react';
import { getErrorMessage } from '../../config/errorMessages';
import { useShowToast } from '../../context/ToastContext';

/** Returns a stable function that tells the user why an action was rejected. */
export function useShowError(): (error: DomainError) => void {
  const showToast = useShowToast();
  return useCallback((error) => showToast({ message: getErrorMessage(error.code) }), [showToast]);
}
