import { cleanup } from '@testing-library/react-native';

import type { User } from '../src/services/api/generated';
import { startStore, type RunningStore } from '../src/store/startStore';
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

const runningStores: RunningStore[] = [];

afterEach(() => {
  cleanup();
  runningStores.splice(0).forEach(({ stop }) => stop());
});

/** Returns a device that holds `user`'s tokens, and stubs `GET /me` to return that user. */
export async function prepareDevice({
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
  runningStores.push(runningStore);
  return { ...runningStore, services };
}
