import { useNavigation } from '@react-navigation/native';
import { isPlanLimitCode, type DomainError } from '@weeklane/domain';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../../config/errorMessages';
import { useShowToast } from '../../context/ToastContext';

interface ShowErrorOptions {
  /** True when the exceeded storage is that of another board owner. */
  isOwnerLimit?: boolean;
}

/** Returns a stable function that tells the user why an action was rejected. A plan limit opens the Paywall. */
export function useShowError(): (error: Pick<DomainError, 'code'>, options?: ShowErrorOptions) => void {
  const navigation = useNavigation();
  const showToast = useShowToast();

  return useCallback(
    ({ code }, { isOwnerLimit } = {}) => {
      if (isPlanLimitCode(code)) {
        Keyboard.dismiss();
        navigation.navigate('Paywall', { limitCode: code, isOwnerLimit });
      } else {
        showToast({ message: getErrorMessage(code) });
      }
    },
    [navigation, showToast],
  );
}
