import NetInfo from "@react-native-community/netinfo";

import type { ConnectivityAdapter } from "../connectivity";

export function createConnectivity(apiUrl: string): ConnectivityAdapter {
  // On iOS, NetInfo polls this address, by default one of Google's. Any response, even an error
  // status, proves that the network works.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async () => true });

  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both values are null while they are unknown.
    const isNowOnline = isConnected !== false && isInternetReachable !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    listeners.forEach((listener) => listener(isNowOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
