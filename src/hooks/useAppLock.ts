import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../platform/ServicesProvider';
import { appLocked, selectIsAppLockEnabled, selectIsLocked } from '../store/appLockSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** The user may have left the phone with the picker open. */
export const PICKER_TIMEOUT_MS = 5 * 60 * 1000;

/** Locks the app when the user leaves it, and returns whether it is locked. Call it at the root. */
export function useAppLock(): boolean {
  const dispatch = useAppDispatch();
  const { appSwitcher, mediaPicker } = useServices();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);

  useEffect(() => {
    appSwitcher.setContentHidden(isEnabled);
  }, [appSwitcher, isEnabled]);

  useEffect(() => {
    let lockDeadlineMs = Infinity;
    // `inactive` does not lock: iOS reports it for every system prompt, including Face ID.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        lockDeadlineMs = Date.now() + PICKER_TIMEOUT_MS;
        if (!mediaPicker.isOpen()) {
          dispatch(appLocked());
        }
      } else if (appState === 'active') {
        if (Date.now() >= lockDeadlineMs) {
          dispatch(appLocked());
        }
        lockDeadlineMs = Infinity;
      }
    });
    return () => {
      subscription.remove();
      // The store outlives the UI, which must start locked again.
      dispatch(appLocked());
    };
  }, [dispatch, mediaPicker]);

  return useAppSelector(selectIsLocked);
}
