import { useCallback } from 'react';
import { Platform } from 'react-native';
import { getDirectionsUrl } from '../../services/toilets/directions';
import { useExternalLinks } from '../useExternalLinks';

/** Returns `openDirections(toilet)`, which opens the system's maps app. */
export const useOpenDirections = () => {
  const { openUrl } = useExternalLinks();
  return useCallback(
    toilet =>
      openUrl(
        getDirectionsUrl(toilet, Platform.OS),
        'Directions didn’t open. Check that a maps app is installed.',
      ),
    [openUrl],
  );
};
