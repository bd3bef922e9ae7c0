import { useEffect } from 'react';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import type { MediaPicker } from '../platform/mediaPicker';
import { useServices } from '../platform/ServicesProvider';
import type { Unsubscribe } from '../platform/subscription';
import { appLocked, selectIsAppLockEnabled, selectIsLocked } from '../store/appLockSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** The user may have left the phone with a system dialog or the camera open. */
export const SYSTEM_UI_TIMEOUT_MS = 5 * 60 * 1000;

/** MainActivity.kt emits it once no part of the app is visible. */
export const ACTIVITY_STOPPED_EVENT = 'mainActivityStopped';

/**
 * Calls `onLeave` when the user leaves the app. A system dialog above the app does not count: iOS
 * reports it as `inactive`, and Android as `background` without stopping the activity.
 */
function subscribeToLeaving(mediaPicker: MediaPicker, onLeave: () => void): Unsubscribe {
  let deadlineMs = Infinity;
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      deadlineMs = Date.now() + SYSTEM_UI_TIMEOUT_MS;
      if (Platform.OS !== 'android') {
        onLeave();
      }
    } else if (appState === 'active') {
      if (Date.now() >= deadlineMs) {
        onLeave();
      }
      deadlineMs = Infinity;
    }
  });
  const stopSubscription = DeviceEventEmitter.addListener(ACTIVITY_STOPPED_EVENT, () => {
    // Android's camera is another app, which covers the whole screen.
    if (!mediaPicker.isOpen()) {
      onLeave();
    }
  });
  return () => {
    appStateSubscription.remove();
    stopSubscription.remove();
  };
}

/** Locks the app when the user leaves it, and returns whether it is locked. Call it at the root. */
export function useAppLock(): boolean {
  const dispatch = useAppDispatch();
  const { appSwitcher, mediaPicker } = useServices();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);

  useEffect(() => {
    appSwitcher.setContentHidden(isEnabled);
  }, [appSwitcher, isEnabled]);

  useEffect(() => {
    const unsubscribe = subscribeToLeaving(mediaPicker, () => dispatch(appLocked()));
    return () => {
      unsubscribe();
      // The store outlives the UI, which must start locked again.
      dispatch(appLocked());
    };
  }, [dispatch, mediaPicker]);

  return useAppSelector(selectIsLocked);
}
