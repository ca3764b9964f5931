import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  return {
    subscribe(listener) {
      // By default NetInfo probes a Google address.
      NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityMethod: 'GET',
        reachabilityTest: async (response) => response.ok,
      });
      // `isConnected` is null until the first result; a failed request corrects that assumption.
      return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  };
}
