import { useState } from 'react';

import { useServices } from '../platform/ServicesProvider';
import { getAuthHeaders, type AuthHeaders } from '../services/api/apiClient';
import { useApiClient } from '../store/hooks';
import { useIsOffline } from './useIsOffline';

type LoadStatus = 'loading' | 'loaded' | 'failed';

interface LoadAttempt {
  url: string;
  accessToken: string | null;
  isRetry: boolean;
  wasOffline: boolean;
  status: LoadStatus;
}

export interface MediaSource {
  /** Use it as the React key, so that each attempt mounts a new image or player. */
  attemptKey: string;
  status: LoadStatus;
  /** Props for `CachedImage` or `VideoPlayer`. Unmount it while `status` is `failed`. */
  sourceProps: { uri: string; headers: AuthHeaders; onLoad(): void; onError(): void };
  reload(): void;
}

/**
 * Loads a server media URL with the access token. Native loaders do not report an HTTP status, so a
 * first failure refreshes the token and loads again. A failed load restarts on reconnect.
 */
export function useMediaSource(url: string): MediaSource {
  const { config } = useServices();
  const apiClient = useApiClient();
  const isOffline = useIsOffline();

  function createAttempt(isRetry: boolean): LoadAttempt {
    const accessToken = apiClient.getAccessToken();
    return { url, accessToken, isRetry, wasOffline: isOffline, status: 'loading' };
  }

  const [attempt, setAttempt] = useState(() => createAttempt(false));
  // A recycled list cell gets another URL.
  if (attempt.url !== url || (attempt.status === 'failed' && attempt.wasOffline !== isOffline)) {
    setAttempt(createAttempt(false));
  }

  function replaceAttempt(nextAttempt: LoadAttempt): void {
    setAttempt(current => (current === attempt ? nextAttempt : current));
  }

  async function handleError(): Promise<void> {
    const canRetry = !attempt.isRetry && !isOffline;
    const hasNewToken =
      canRetry && !(await apiClient.refreshAccessToken(attempt.accessToken)).error;
    replaceAttempt(hasNewToken ? createAttempt(true) : { ...attempt, status: 'failed' });
  }

  return {
    attemptKey: `${attempt.url}:${attempt.isRetry}`,
    status: attempt.status,
    sourceProps: {
      uri: config.apiUrl + attempt.url,
      headers: getAuthHeaders(attempt.accessToken),
      onLoad: () => replaceAttempt({ ...attempt, status: 'loaded' }),
      onError: handleError,
    },
    reload: () => setAttempt(createAttempt(false)),
  };
}
