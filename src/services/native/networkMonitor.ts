import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
  configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    // Android's own check says nothing about the API server.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return addEventListener(({ isConnected, isInternetReachable }) => {
        // Both are null until checked; a request need not wait for that.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        // NetInfo also reports changes of signal strength and connection type.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
