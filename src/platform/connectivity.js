import NetInfo from "@react-native-community/netinfo";

// By default NetInfo requests a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `handler(isOnline)` with the current state and on each change. Unknown counts as online. */
  subscribe: (handler) =>
    NetInfo.addEventListener((state) => handler(state.isConnected !== false)),
};
