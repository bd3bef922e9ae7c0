import { useCallback } from 'react';

import { getErrorMessage } from '../services/api/errorMessages';
import { useConfirm, type ConfirmOptions } from './useConfirm';
import { useToast } from './useToast';

export interface ConfirmedRequest extends ConfirmOptions {
  sendRequest(): PromiseLike<{ error?: unknown }>;
  successMessage: string;
  onSuccess?(): void;
}

/** Returns a stable function that asks first, sends the request, and shows its result in a toast. */
export function useConfirmedRequest(): (request: ConfirmedRequest) => Promise<void> {
  const confirm = useConfirm();
  const showToast = useToast();
  return useCallback(
    async ({ sendRequest, successMessage, onSuccess, ...confirmOptions }) => {
      if (!(await confirm(confirmOptions))) {
        return;
      }
      const { error } = await sendRequest();
      if (error) {
        return showToast(getErrorMessage(error), 'error');
      }
      showToast(successMessage);
      onSuccess?.();
    },
    [confirm, showToast],
  );
}
