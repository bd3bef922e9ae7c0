import { waitFor } from '@testing-library/react-native';

/** Like `waitFor`, with enough time for real sockets and their backoff. */
export function waitUntil(assertion: () => unknown) {
  return waitFor(assertion, { timeout: 45_000 });
}
