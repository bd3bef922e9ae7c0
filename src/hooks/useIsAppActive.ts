import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False in the background, and while a system screen such as the app switcher covers the app. */
export function useIsAppActive(): boolean {
  const [appState, setAppState] = useState(() => AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background' && appState !== 'inactive';
}
