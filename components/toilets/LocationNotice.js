import { usePlatform } from '../../context/PlatformContext';
import { useToiletLinks } from '../../hooks/toilets/useToiletLinks';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

const WORDING = {
  denied: {
    title: 'Location access is off',
    message:
      'Twoply needs your location to find toilets near you, and uses it only on this screen.',
  },
  servicesOff: {
    title: 'Location is off on this phone',
    message: 'Turn it on so that Twoply can find toilets near you.',
  },
  unavailable: {
    title: 'Your location was not found',
    message: 'This can happen indoors or underground.',
  },
};

/** Explains a failed location `status`, and renders nothing for any other. */
export const LocationNotice = ({ status, onRetry }) => {
  const { MapView } = usePlatform();
  const { openAppSettings, openLocationSettings } = useToiletLinks();
  if (!WORDING[status]) {
    return null;
  }
  const { title, message } = WORDING[status];

  return (
    <Notice
      icon="crosshairs-off"
      title={title}
      message={
        MapView
          ? `${message} You can also move the map and search there.`
          : message
      }
    >
      {status === 'unavailable' ? (
        <TextButton
          title="Try again"
          label="Find my location again"
          onPress={onRetry}
        />
      ) : (
        <TextButton
          title="Open Settings"
          onPress={status === 'denied' ? openAppSettings : openLocationSettings}
        />
      )}
    </Notice>
  );
};
