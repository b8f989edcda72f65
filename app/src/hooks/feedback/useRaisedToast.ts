import { useFocusEffect } from '@react-navigation/native';
import { useToastControls } from '../../context/ToastContext';

/** While the screen is focused, toasts clear two rows of controls at its bottom instead of one. */
export function useRaisedToast(): void {
  useFocusEffect(useToastControls().raiseToast);
}
