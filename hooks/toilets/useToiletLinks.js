import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { OSM_COPYRIGHT_URL } from '../../constants/toilets';
import { usePlatform } from '../../context/PlatformContext';
import { getDirectionsUrl } from '../../services/toilets/directions';
import { toastShown } from '../../store/toastSlice';

const SETTINGS_FAILURE_MESSAGE =
  'Settings did not open. Open it from your home screen.';

/** Opens other apps, with a toast when one cannot be opened. */
export const useToiletLinks = () => {
  const dispatch = useDispatch();
  const { linking, location } = usePlatform();
  const reportFailure = message => () =>
    dispatch(toastShown({ message, tone: 'error' }));

  return {
    openDirections: toilet =>
      linking
        .openUrl(getDirectionsUrl(toilet, Platform.OS))
        .catch(
          reportFailure(
            'Directions did not open. Check that a maps app is installed.',
          ),
        ),
    openCredit: () =>
      linking
        .openUrl(OSM_COPYRIGHT_URL)
        .catch(
          reportFailure(
            'The page did not open. Visit openstreetmap.org/copyright.',
          ),
        ),
    openAppSettings: () =>
      linking
        .openSystemSettings()
        .catch(reportFailure(SETTINGS_FAILURE_MESSAGE)),
    openLocationSettings: () =>
      location
        .openServiceSettings()
        .catch(reportFailure(SETTINGS_FAILURE_MESSAGE)),
  };
};
