import { sessionExpired } from './sessionSlice';
import { endSession } from './sessionThunks';
import type { AppThunk } from './types';

/** Ends a session that the server has refused, and has Welcome say so. */
export function expireSession(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { isDeletionPending } = getState().session;
    const cleanup = dispatch(endSession());
    if (!isDeletionPending) {
      dispatch(sessionExpired());
    }
    return cleanup;
  };
}
