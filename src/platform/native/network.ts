import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/platform/network';

export function createNetworkMonitor(): NetworkMonitor {
  const onlineStore = createStore<boolean>(() => true);

  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));

  return {
    isOnline: onlineStore.getState,
    // NetInfo passes the result to the listener above.
    refreshStatus: async () => void (await NetInfo.refresh()),
    subscribe: listener => onlineStore.subscribe(isOnline => listener(isOnline)),
  };
}
