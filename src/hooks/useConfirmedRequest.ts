import { useCallback } from 'react';

import { getErrorMessage } from '../services/api/errorMessages';
import { useConfirm, type ConfirmOptions } from './useConfirm';
import { useFocusGuard } from './useFocusGuard';
import { useToast } from './useToast';

interface ConfirmedRequest extends ConfirmOptions {
  sendRequest(): PromiseLike<{ error?: unknown }>;
  successMessage: string;
  /** Skipped if the user has left the screen during the request. */
  onSuccess?(): void;
}

/** Returns a stable function that asks first, sends the request, and shows its result in a toast. */
export function useConfirmedRequest(): (request: ConfirmedRequest) => Promise<void> {
  const confirm = useConfirm();
  const showToast = useToast();
  const runIfFocused = useFocusGuard();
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
      runIfFocused(() => onSuccess?.());
    },
    [confirm, runIfFocused, showToast],
  );
}
