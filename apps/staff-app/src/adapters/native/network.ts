import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkAdapter } from '../network';

// `isInternetReachable` is ignored: a school's server can be reachable without the internet.
export const nativeNetwork: NetworkAdapter = {
  checkConnection: async () => (await getNetworkStateAsync()).isConnected ?? true,
  subscribeToConnection(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected ?? true),
    );
    return () => subscription.remove();
  },
};
