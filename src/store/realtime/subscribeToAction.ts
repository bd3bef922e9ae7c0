import { addListener, type PayloadAction } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../../platform/subscription';
import type { AppThunk } from '../types';

/** Calls `listener` with the payload of each such action, for code outside the store's listeners. */
export function subscribeToAction<Payload>(
  actionCreator: { match(action: unknown): action is PayloadAction<Payload> },
  listener: (payload: Payload) => void,
): AppThunk<Unsubscribe> {
  return dispatch => {
    const subscription = addListener({
      predicate: action => actionCreator.match(action),
      effect: action => listener(action.payload as Payload),
    });
    // `AppDispatch` does not know that the listener middleware returns a function for this action.
    return dispatch(subscription) as unknown as Unsubscribe;
  };
}
