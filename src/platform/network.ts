import type { Unsubscribe } from './subscription';

export interface NetworkStatus {
  /** Calls `listener` with the current status, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
