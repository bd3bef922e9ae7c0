import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { NetworkStatus } from '../platform/network';
import type { Unsubscribe } from '../platform/subscription';
import {
  appForegrounded,
  connectionRestored,
  networkChanged,
  selectIsOffline,
} from './connectivitySlice';
import type { AppDispatch, RootState, StartAppListening } from './types';

const FIRST_PROBE_DELAY_MS = 500;
const MAX_PROBE_DELAY_MS = 15_000;

function selectNeedsProbe({ connectivity }: RootState): boolean {
  return connectivity.hasNetwork && !connectivity.isServerReachable;
}

/** Polls an unreachable server with backoff. The API client reports the first answer. */
export function addReachabilityProbe(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectNeedsProbe(state) &&
      (!selectNeedsProbe(previousState) || appForegrounded.match(action)),
    effect: async (_action, { cancelActiveListeners, delay, extra, getState }) => {
      cancelActiveListeners();
      let delayMs = FIRST_PROBE_DELAY_MS;
      while (selectNeedsProbe(getState())) {
        await delay(delayMs);
        await extra.apiClient.sendRequest({ url: '/healthz' });
        delayMs = Math.min(delayMs * 2, MAX_PROBE_DELAY_MS);
      }
    },
  });
}

/** Turns network and app state changes into actions, for the app's slices and for RTK Query. */
export function watchConnectivity(
  dispatch: AppDispatch,
  startListening: StartAppListening,
  network: NetworkStatus,
): Unsubscribe {
  return setupListeners(dispatch, (_dispatch, { onFocus, onOnline }) => {
    const stopListening = startListening({
      predicate: (_action, state, previousState) =>
        selectIsOffline(previousState) && !selectIsOffline(state),
      effect: () => {
        dispatch(connectionRestored());
        dispatch(onOnline());
      },
    });
    const unsubscribeFromNetwork = network.subscribe(isOnline =>
      dispatch(networkChanged(isOnline)),
    );
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(appForegrounded());
        dispatch(onFocus());
      }
    });

    return () => {
      stopListening();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
}
