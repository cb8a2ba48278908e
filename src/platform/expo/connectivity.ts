import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // By default NetInfo tests reachability by polling a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while unknown; a request is then worth attempting.
  return {
    isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
