import { HydrationTipsSwitch } from '../urine/HydrationTipsSwitch';
import { SettingsSection } from './SettingsSection';

export const PreferencesSection = () => (
  <SettingsSection title="Urine colour">
    <HydrationTipsSwitch icon="water-outline" />
  </SettingsSection>
);
