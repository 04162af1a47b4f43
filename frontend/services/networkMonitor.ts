import { addEventListener, configure } from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  addConnectionListener(listener: (isConnected: boolean) => void): () => void;
}

export function createNetInfoMonitor(healthUrl: string): NetworkMonitor {
  // NetInfo polls a Google address unless it is configured before its first use.
  configure({ reachabilityUrl: healthUrl, reachabilityTest: async (response) => response.ok });
  return {
    // isConnected is null until NetInfo has determined it.
    addConnectionListener: (listener) =>
      addEventListener((state) => listener(state.isConnected !== false)),
  };
}
