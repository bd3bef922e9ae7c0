import type { ApiResult } from '../services/api/apiError';
import { generatedApi } from '../services/api/generated';
import { deletionRequested } from './sessionSlice';
import { signOut } from './sessionThunks';
import type { AppThunk } from './types';

/**
 * Deletes the account on the server, then on the device. If the response is lost, the next request
 * forces a sign-out, which then erases the device's copy.
 */
export function eraseAccount(): AppThunk<Promise<ApiResult>> {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(deletionRequested());
    const result = await apiClient.sendRequest({ url: '/me', method: 'DELETE' });
    if (result.error) {
      // The refetch shows whether the account still exists.
      dispatch(generatedApi.util.invalidateTags(['account']));
    } else {
      await dispatch(signOut());
    }
    return result;
  };
}
