import { usePlatform } from '../../context/PlatformContext';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { LinkRow } from '../common/LinkRow';

/** A phone without Live Activities shows its timer in a notification instead. */
export const TimerNotificationRow = () => {
  const { systemSurfaces } = usePlatform();
  const { openSystemSettings } = useExternalLinks();

  return (
    !systemSurfaces.hasLiveActivity && (
      <LinkRow
        icon="timer-outline"
        title="Timer notification"
        description="Allow notifications to see the running timer and finish it without opening Twoply."
        trailingIcon="open-in-new"
        onPress={() => openSystemSettings()}
      />
    )
  );
};
