import { useState } from 'react';

import { useToast } from '../../hooks/useToast';
import type { ApiError } from '../../services/api/apiError';
import { eraseAccount } from '../../store/deletionThunks';
import { useAppDispatch } from '../../store/hooks';

export function useDeleteAccount(): { deleteAccount: () => Promise<void>; error?: ApiError } {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [error, setError] = useState<ApiError>();

  async function deleteAccount(): Promise<void> {
    setError(undefined);
    const result = await dispatch(eraseAccount());
    if (result.error) {
      setError(result.error);
    } else {
      showToast('Your account is deleted. Take care.');
    }
  }

  return { deleteAccount, error };
}
