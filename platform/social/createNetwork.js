import NetInfo from '@react-native-community/netinfo';

/** `subscribe(listener)` calls `listener(isOnline)` when the value changes. */
export const createNetwork = () => {
  // The library's reachability check would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    // An unknown state, which is null, counts as online so that requests are tried.
    if (isOnline !== (isConnected !== false)) {
      isOnline = !isOnline;
      [...listeners].forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
