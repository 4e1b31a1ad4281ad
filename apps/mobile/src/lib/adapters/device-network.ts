import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { NetworkMonitor } from "../services";

export const deviceNetwork: NetworkMonitor = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
