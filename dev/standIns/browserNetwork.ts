import type { NetworkStatus } from '../../src/platform/network';
import { FakeNetwork } from './FakeNetwork';
import { isSwitchOn, subscribeToSwitches } from './previewSwitches';

export function createBrowserNetwork(): NetworkStatus {
  const network = new FakeNetwork();
  const updateStatus = (): void => network.setOnline(navigator.onLine && !isSwitchOn('offline'));
  window.addEventListener('online', updateStatus);
  window.addEventListener('offline', updateStatus);
  subscribeToSwitches(updateStatus);
  updateStatus();
  return network;
}

/** `fetch`, failing while the offline switch is on and bypassing the browser's HTTP cache. */
export async function fetchIfOnline(url: string, init: RequestInit): Promise<Response> {
  if (isSwitchOn('offline')) {
    throw new TypeError(`cannot fetch url=${url}: the offline switch is on`);
  }
  return fetch(url, { ...init, cache: 'no-store' });
}
