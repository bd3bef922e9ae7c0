import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkStatus } from './network';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('sends no reachability request to a third party', () => {
  createNetworkStatus();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
