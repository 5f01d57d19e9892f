import { useEffect, useSyncExternalStore } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { useDeferredFocus } from '../useDeferredFocus';
import { useHasServer, useIsOnline } from './useConnectivity';

/**
 * Calls `poll` at once and then every `intervalMs`, while the screen is focused,
 * the app is active and the phone is online. A new `poll` restarts the interval.
 */
export const useScreenPolling = (poll, intervalMs) => {
  const { appState } = usePlatform();
  const state = useSyncExternalStore(appState.subscribe, appState.getState);
  const isOnline = useIsOnline();
  const hasServer = useHasServer();
  const isFocused = useDeferredFocus();
  const isEnabled = isFocused && state === 'active' && isOnline && hasServer;

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    poll();
    const timerId = setInterval(poll, intervalMs);
    return () => clearInterval(timerId);
  }, [intervalMs, isEnabled, poll]);
};
