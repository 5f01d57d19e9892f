import { usePlatform } from '../../context/PlatformContext';
import { useChangeSettings, useSetting } from '../../hooks/useSettings';
import { SwitchRow } from '../common/SwitchRow';
import { SettingsSection } from '../settings/SettingsSection';
import { HealthSwitch } from './HealthSwitch';

export const HealthSection = () => {
  const { health } = usePlatform();
  const healthPromptOn = useSetting('healthPromptOn');
  const changeSettings = useChangeSettings();

  return (
    health && (
      <SettingsSection
        title="Apple Health"
        footnote="Twoply never reads your Health data. Deleting a visit also removes the symptom that it added."
      >
        <HealthSwitch />
        <SwitchRow
          icon="comment-question-outline"
          title="Ask after a visit"
          description="Offers to add the symptom after types 1, 2, 6 and 7."
          value={healthPromptOn}
          onChange={isOn => changeSettings({ healthPromptOn: isOn })}
        />
      </SettingsSection>
    )
  );
};
