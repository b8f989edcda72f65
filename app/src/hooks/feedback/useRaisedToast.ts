import { useFocusEffect } from '@react-navigation/native';
import { ToastPositionContext } from '../../context/ToastContext';
import { useRequiredContext } from '../../context/useRequiredContext';

/** While the screen is focused, toasts clear two rows of controls at its bottom instead of one. */
export function useRaisedToast(): void {
  const raiseToast = useRequiredContext(ToastPositionContext, 'ToastPositionContext');
  useFocusEffect(raiseToast);
}
