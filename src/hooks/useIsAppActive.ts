import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../platform/subscription';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False in the background, and while a system screen such as the app switcher covers the app. */
export function useIsAppActive(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return appState !== 'background' && appState !== 'inactive';
}
