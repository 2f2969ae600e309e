import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/app/useRequiredContext';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export type ToastEdge = 'top' | 'bottom';

export interface ToastController {
  showToast(message: string, action?: ToastAction): void;
  /** Shows the user's text for a thrown error. */
  showErrorToast(error: unknown): void;
  /** Shows `message` with a spinner until another toast replaces it or it is dismissed. */
  showProgressToast(message: string): void;
  dismissToast(): void;
  /** Moves toasts to `edge` of the screen. The default is `bottom`. */
  setToastEdge(edge: ToastEdge): void;
}

export const ToastContext = createContext<ToastController | null>(null);

/** The height below the status bar that a toast at the top edge occupies, or 0. */
export const ToastInsetContext = createContext(0);

export function useToast(): ToastController {
  return useRequiredContext(ToastContext, 'ToastContext');
}
