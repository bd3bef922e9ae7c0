import type { PushBackend, PushGateway } from './pushGateway';

/** Receives pushes over the app's own socket, so it needs no push vendor. */
export function createSocketPushGateway(backend: PushBackend): PushGateway {
  return {
    register: token => backend.storeToken(token),
    unregister: () => backend.deleteToken(),
    onMessage: listener => backend.subscribeToMessages(listener),
  };
}
