import type { Services } from '../platform/services';
import { startStore, type RunningStore } from './startStore';

const startups = new WeakMap<Services, Promise<RunningStore>>();

/**
 * Returns the one store of `services`, which runs until the process ends. The UI and the background
 * task share it: a second store would overwrite its drafts and revoke its refresh token.
 */
export function openStore(services: Services): Promise<RunningStore> {
  let startup = startups.get(services);
  if (startup === undefined) {
    startup = startStore(services);
    startups.set(services, startup);
    // After a read error, the next call tries again.
    startup.catch(() => startups.delete(services));
  }
  return startup;
}
