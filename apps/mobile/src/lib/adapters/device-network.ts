import { getNetworkStateAsync } from "expo-network";
import type { NetworkMonitor } from "../services";

export const deviceNetwork: NetworkMonitor = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
};
