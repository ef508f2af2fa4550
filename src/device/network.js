import NetInfo from '@react-native-community/netinfo';

// On iOS the library would otherwise poll a third-party host. The socket shows reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** @param {(isOnline: boolean) => void} listener Called now and on every change. */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
