import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../network';

export function createNetworkStatus(): NetworkStatus {
  // On iOS the reachability check polls a Google URL. Failed API requests give the same signal.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown status (null) counts as online, so that requests are attempted.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
