import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../platform/subscription';
import { formatRelativeTime } from '../utils/formatRelativeTime';

const UPDATE_INTERVAL_MS = 30_000;

function subscribeToInterval(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the age of `timestamp`, such as "12m", and re-renders when that text changes. */
export function useRelativeTime(timestamp: string): string {
  return useSyncExternalStore(subscribeToInterval, () => formatRelativeTime(timestamp, new Date()));
}
