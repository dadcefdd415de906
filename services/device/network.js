import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// `isInternetReachable` is ignored: iOS copies it from `isConnected`, and Android reports false on
// networks that block its own probe. The outcome of a request decides reachability.
export const network = {
  getIsOnline: async () => (await getNetworkStateAsync()).isConnected,

  subscribe(listener) {
    let lastIsConnected = null;
    // Android repeats the event whenever the signal strength changes.
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected !== lastIsConnected) {
        lastIsConnected = isConnected;
        listener(isConnected);
      }
    });
    return () => subscription.remove();
  },
};
