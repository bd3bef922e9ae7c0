import type { ApiResult } from '../services/api/apiError';
import { signOut } from './sessionThunks';
import type { AppThunk } from './types';

/**
 * Deletes the account on the server, then on the device. An RTK Query mutation would refetch the
 * account's queries with the revoked token, and that forced sign-out would keep the drafts.
 */
export function eraseAccount(): AppThunk<Promise<ApiResult>> {
  return async (dispatch, _getState, { apiClient }) => {
    const result = await apiClient.sendRequest({ url: '/me', method: 'DELETE' });
    if (!result.error) {
      await dispatch(signOut());
    }
    return result;
  };
}
