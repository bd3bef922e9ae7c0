import { waitFor } from '@testing-library/react-native';

import { emitAppState } from '../../test/emitAppState';
import { startTestStore } from '../../test/startTestStore';
import { listRequests, setServerReachable, stubApi } from '../../test/stubApi';
import { generatedApi } from '../services/api/generated';
import { selectIsOffline } from './connectivitySlice';

const loadFeed = generatedApi.endpoints.listFeedEntries.initiate({});

beforeEach(() => stubApi({ 'GET /feed': { results: [] }, 'GET /healthz': { isReady: true } }));

test('an unreachable server counts as offline until it answers again', async () => {
  const { store } = await startTestStore();
  setServerReachable(false);
  await store.dispatch(loadFeed);
  expect(selectIsOffline(store.getState())).toBe(true);

  setServerReachable(true);

  await waitFor(() => expect(selectIsOffline(store.getState())).toBe(false));
});

test('queries refetch on reconnect', async () => {
  const { store, services } = await startTestStore();
  await store.dispatch(loadFeed);

  services.network.setOnline(false);
  services.network.setOnline(true);

  await waitFor(() => expect(listRequests('GET /feed')).toHaveLength(2));
});

test('queries refetch on returning to the foreground', async () => {
  const { store } = await startTestStore();
  await store.dispatch(loadFeed);

  emitAppState('active');

  await waitFor(() => expect(listRequests('GET /feed')).toHaveLength(2));
});
