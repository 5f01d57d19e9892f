import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { PRESENCE_POLL_INTERVAL_MS } from '../../constants/social';
import { usePlatform } from '../../context/PlatformContext';
import { fetchSittingCount } from '../../repositories/api/fetchSittingCount';
import { selectPresenceRevision } from '../../store/social/socialSelectors';
import { useIsOnline } from './useConnectivity';
import { useScreenPolling } from './useScreenPolling';

// The server caches its count for one second.
const RECOUNT_DELAY_MS = 1200;

/** Returns the number of people sitting, or null when slow or offline. */
export const useSittingCount = () => {
  const { http } = usePlatform();
  const isOnline = useIsOnline();
  const presenceRevision = useSelector(selectPresenceRevision);
  const latestRequestRef = useRef(null);
  const [count, setCount] = useState(null);

  const refreshCount = useCallback(async () => {
    const request = fetchSittingCount(http).catch(() => null);
    latestRequestRef.current = request;
    const result = await request;
    if (latestRequestRef.current === request) {
      setCount(result);
    }
  }, [http]);
  useScreenPolling(refreshCount, PRESENCE_POLL_INTERVAL_MS);

  useEffect(() => {
    if (presenceRevision > 0) {
      const timerId = setTimeout(refreshCount, RECOUNT_DELAY_MS);
      return () => clearTimeout(timerId);
    }
  }, [presenceRevision, refreshCount]);

  return isOnline ? count : null;
};
