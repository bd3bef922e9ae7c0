import { act } from '@testing-library/react-native';

import { selectSocketStatus } from '../src/store/realtime/socketSlice';
import { openSocket } from '../src/store/realtime/socketThunks';
import type { AppStore } from '../src/store/startStore';
import { createFakeServices } from './fakes/createFakeServices';
import { FakeSocketServer } from './FakeSocketServer';
import { startTestStore } from './startTestStore';
import { waitUntil } from './waitUntil';

const closeFunctions: (() => void)[] = [];

afterEach(() => act(async () => closeFunctions.splice(0).forEach(closeSocket => closeSocket())));

/** Opens the store's socket as the signed-in app does. It closes when the test ends. */
export async function connectSocket(store: AppStore) {
  await act(async () => closeFunctions.push(store.dispatch(openSocket())));
  await waitUntil(() => expect(selectSocketStatus(store.getState())).toBe('connected'));
}

export async function startConnectedStore() {
  const server = await FakeSocketServer.start();
  const device = await startTestStore({ services: createFakeServices({ socketUrl: server.url }) });
  await connectSocket(device.store);
  return { ...device, server };
}
