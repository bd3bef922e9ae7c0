import { createContext, useContext } from 'react';

export type ToastTone = 'success' | 'error' | 'info';

export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns a function that shows `message` at the top of the screen; `tone` defaults to success. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}
