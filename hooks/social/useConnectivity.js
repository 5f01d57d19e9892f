import { useSyncExternalStore } from 'react';
import { usePlatform } from '../../context/PlatformContext';

export const useIsOnline = () => {
  const { network } = usePlatform();
  return useSyncExternalStore(network.subscribe, network.isOnline);
};

/** False in a release that was built without an HTTPS server address. */
export const useHasServer = () => usePlatform().http.isConfigured;
