import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { SwitchRow } from '../common/SwitchRow';
import { SettingsSection } from '../settings/SettingsSection';

export const SocialSection = () => {
  const { presenceOn } = useSettings();
  const changeSettings = useChangeSettings();

  return (
    <SettingsSection title="Live count">
      <SwitchRow
        icon="account-group-outline"
        title="Count me while I’m sitting"
        description="Sends only “sitting” and “stood”. Nobody can see who is in the count."
        value={presenceOn}
        onChange={value => changeSettings({ presenceOn: value })}
      />
    </SettingsSection>
  );
};
