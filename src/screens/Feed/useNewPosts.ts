import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { Entry } from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { checkFeed } from '../../store/social/feedThunks';

const CHECK_INTERVAL_MS = 60_000;

interface NewPosts {
  hasNewPosts: boolean;
  dismissNewPosts(): void;
}

/** Checks the feed on focus, foreground and reconnection, and each minute while it is open. */
export function useNewPosts(loadedEntries: Entry[]): NewPosts {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [newEntryId, setNewEntryId] = useState<string>();

  useFocusEffect(
    useCallback(() => {
      async function runCheck(): Promise<void> {
        if (!isOffline && AppState.currentState !== 'background') {
          setNewEntryId(await dispatch(checkFeed()));
        }
      }

      runCheck();
      const timer = setInterval(runCheck, CHECK_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', runCheck);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [dispatch, isOffline]),
  );

  const isNewEntryLoaded = loadedEntries.some(({ id }) => id === newEntryId);
  return {
    hasNewPosts: newEntryId !== undefined && !isNewEntryLoaded && !isOffline,
    dismissNewPosts: () => setNewEntryId(undefined),
  };
}
