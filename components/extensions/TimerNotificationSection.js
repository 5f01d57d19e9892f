import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { FieldError } from '../common/FieldError';
import { LinkRow } from '../common/LinkRow';
import { SettingsSection } from '../settings/SettingsSection';

export const TimerNotificationSection = () => {
  const { linking } = usePlatform();
  const openSettings = useAsyncAction(
    linking.openSystemSettings,
    'Your phone’s settings couldn’t be opened. Open them from the home screen.',
  );

  return (
    <SettingsSection title="Lock screen">
      <LinkRow
        icon="timer-outline"
        title="Timer notification"
        description="Allow notifications to see the running timer and finish it without opening Twoply."
        trailingIcon="open-in-new"
        onPress={() => openSettings.run()}
      />
      <FieldError message={openSettings.error} />
    </SettingsSection>
  );
};
