import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import type { AuthenticationResult } from '../../platform/deviceAuthentication';
import { useServices } from '../../platform/ServicesProvider';
import { appUnlocked } from '../../store/appLockSlice';
import { useAppDispatch } from '../../store/hooks';

interface Unlock {
  lastResult?: AuthenticationResult;
  isPending: boolean;
  requestUnlock(): Promise<void>;
}

/** Shows the system's prompt as soon as the app is active, and afterwards only on request. */
export function useUnlock(): Unlock {
  const dispatch = useAppDispatch();
  const { deviceAuthentication } = useServices();
  const isAppActive = useIsAppActive();
  const hasPrompted = useRef(false);
  const [lastResult, setLastResult] = useState<AuthenticationResult>();
  const [isPending, setIsPending] = useState(false);

  const requestUnlock = useCallback(async () => {
    setIsPending(true);
    const result = await deviceAuthentication.authenticate('Unlock Threefold');
    setIsPending(false);
    setLastResult(result);
    if (result === 'authenticated') {
      dispatch(appUnlocked());
    }
  }, [deviceAuthentication, dispatch]);

  useEffect(() => {
    // Cancelling the prompt makes the app active again, which must not reopen it.
    if (isAppActive && !hasPrompted.current) {
      hasPrompted.current = true;
      void requestUnlock();
    }
  }, [isAppActive, requestUnlock]);

  return { lastResult, isPending, requestUnlock };
}
