import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { SOCIAL_POLL_INTERVAL_MS } from '../../constants/social';
import { refreshSocial } from '../../store/social/socialThunks';
import { useScreenPolling } from './useScreenPolling';

/** Keeps the friends list current while the screen is visible. */
export const useSocialRefresh = () => {
  const dispatch = useDispatch();
  const refresh = useCallback(() => dispatch(refreshSocial()), [dispatch]);
  useScreenPolling(refresh, SOCIAL_POLL_INTERVAL_MS);
};
