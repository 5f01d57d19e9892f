import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../../utils/createEmitter';

/** `subscribe(listener)` calls `listener(isOnline)` when the value changes. */
export const createNetwork = () => {
  // The library's reachability check would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const { subscribe, emit } = createEmitter();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    // An unknown state, which is null, counts as online so that requests are tried.
    if (isOnline !== (isConnected !== false)) {
      isOnline = !isOnline;
      emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe };
};
