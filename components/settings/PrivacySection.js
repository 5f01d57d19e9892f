import { LockSwitch } from '../security/LockSwitch';
import { PresenceSwitch } from '../social/PresenceSwitch';
import { SettingsSection } from './SettingsSection';

export const PrivacySection = () => (
  <SettingsSection title="Privacy and security">
    <LockSwitch />
    <PresenceSwitch />
  </SettingsSection>
);
