import { createContext, useContext } from 'react';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(() => {
  throw new Error('useConfirm requires a DialogProvider ancestor');
});

/** Returns a function that opens the dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
