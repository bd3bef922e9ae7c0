import { useEffect } from 'react';

import { useAppDispatch } from '../store/hooks';
import { openSocket } from '../store/realtime/socketThunks';
import { useIsOffline } from './useIsOffline';

/** Keeps the socket open while the caller is mounted and the app is online. */
export function useSocketConnection(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  useEffect(() => (isOffline ? undefined : dispatch(openSocket())), [dispatch, isOffline]);
}
