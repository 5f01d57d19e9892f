import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform } from '../../context/PlatformContext';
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
  const isEnabled = state === 'active' && isOnline && hasServer;

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return;
      }
      poll();
      const timerId = setInterval(poll, intervalMs);
      return () => clearInterval(timerId);
    }, [intervalMs, isEnabled, poll]),
  );
};
