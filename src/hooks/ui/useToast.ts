import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/app/useRequiredContext';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastController {
  showToast(message: string, action?: ToastAction): void;
  /** Shows the user's text for a thrown error. */
  showErrorToast(error: unknown): void;
  /** Shows `message` with a spinner until another toast replaces it or it is dismissed. */
  showProgressToast(message: string): void;
  dismissToast(): void;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  return useRequiredContext(ToastContext, 'ToastContext');
}
