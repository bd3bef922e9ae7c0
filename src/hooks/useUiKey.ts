import { useState } from 'react';

import { useSessionStatus } from './useSession';

/**
 * Returns a React key that changes when a sign-out ends the lock. Without a remount, the covered
 * dialog would return, and covered screens and sheets would show during their exit animations.
 */
export function useUiKey(isLocked: boolean): number {
  const isSignedOut = useSessionStatus() === 'signed-out';
  const [{ key, wasLocked }, setState] = useState({ key: 0, wasLocked: isLocked });
  if (isLocked !== wasLocked) {
    setState({ key: isSignedOut ? key + 1 : key, wasLocked: isLocked });
  }
  return key;
}
