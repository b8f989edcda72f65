import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** The function raises the position of toasts, and returns a function that undoes this. */
export const ToastPositionContext = createContext<(() => () => void) | null>(null);

/** The returned function has a stable identity. A new toast replaces the visible one. */
export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}
