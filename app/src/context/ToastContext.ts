import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Each function has a stable identity. */
export interface ToastControls {
  /** Replaces the visible toast. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
  /** Raises the position of toasts, and returns a function that undoes this. */
  raiseToast: () => () => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToastControls(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function useShowToast(): ToastControls['showToast'] {
  return useToastControls().showToast;
}
