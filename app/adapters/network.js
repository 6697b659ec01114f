import { addEventListener, configure } from '@react-native-community/netinfo';

// The default reachability check polls a third party's server.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls listener with isOnline now and on each change, and returns the unsubscribe function. */
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
