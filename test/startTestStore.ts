import { cleanup } from '@testing-library/react-native';

import type { User } from '../src/services/api/generated';
import { openStore } from '../src/store/openStore';
import { startStore } from '../src/store/startStore';
import { buildUser } from './builders';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { stubApiDefaults } from './stubApi';

export const TEST_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

export interface DeviceOptions {
  /** Pass the services of an earlier start to simulate a restart. */
  services?: FakeServices;
  /** Null leaves the keystore as it is, so a new device starts signed out. */
  user?: User | null;
}

const stopCallbacks: (() => unknown)[] = [];

afterEach(async () => {
  cleanup();
  await Promise.all(stopCallbacks.splice(0).map(stop => stop()));
});

/** Returns a device that holds `user`'s tokens, and stubs `GET /me` to return that user. */
async function prepareDevice({
  services = createFakeServices(),
  user = buildUser(),
}: DeviceOptions) {
  if (user !== null) {
    await services.keystore.setSecret('tokens', JSON.stringify(TEST_TOKENS));
    stubApiDefaults({ 'GET /me': user });
  }
  return services;
}

/** Starts the app's store without any component. It stops when the test ends, or on `stop`. */
export async function startTestStore(options: DeviceOptions = {}) {
  const services = await prepareDevice(options);
  const runningStore = await startStore(services);
  stopCallbacks.push(runningStore.stop);
  return { ...runningStore, services };
}

/** For code that calls `openStore`, which keeps one store per services object. */
export async function startTestProcess(options: DeviceOptions = {}) {
  const services = { ...(await prepareDevice(options)) };
  const killProcess = () => openStore(services).then(({ stop }) => stop());
  stopCallbacks.push(killProcess);
  return { services, killProcess };
}
