import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../device-services';

export function createPhoneNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third-party URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
