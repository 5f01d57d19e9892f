import { usePlatform } from '../../context/PlatformContext';
import { useExternalLinks } from '../../hooks/useExternalLinks';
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
    title: 'Your location wasn’t found',
    message: 'This can happen indoors or underground.',
  },
};

/** Explains a failed location `status`, and renders nothing for any other. */
export const LocationNotice = ({ status, onRetry }) => {
  const { location, MapView } = usePlatform();
  const { openSystemSettings } = useExternalLinks();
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
          onPress={() =>
            status === 'denied'
              ? openSystemSettings()
              : openSystemSettings(location.openServiceSettings)
          }
        />
      )}
    </Notice>
  );
};
