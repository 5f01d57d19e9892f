import { AppIconSection } from '../components/appIcon/AppIconSection';
import { DataSection } from '../components/backup/DataSection';
import { ScrollContent } from '../components/common/ScrollContent';
import { IslandSkinSection } from '../components/extensions/IslandSkinSection';
import { HealthSection } from '../components/health/HealthSection';
import { StackScreen } from '../components/layout/StackScreen';
import { MembershipSection } from '../components/membership/MembershipSection';
import { RemindersSection } from '../components/reminders/RemindersSection';
import { SecuritySection } from '../components/security/SecuritySection';
import { AboutSection } from '../components/settings/AboutSection';
import { PreferencesSection } from '../components/settings/PreferencesSection';
import { ResetSection } from '../components/settings/ResetSection';
import { SocialSection } from '../components/social/SocialSection';
import { SyncSection } from '../components/sync/SyncSection';

export const SettingsScreen = () => (
  <StackScreen title="Settings">
    <ScrollContent>
      <MembershipSection />
      <RemindersSection />
      <PreferencesSection />
      <HealthSection />
      <AppIconSection />
      <IslandSkinSection />
      <SocialSection />
      <SecuritySection />
      <SyncSection />
      <DataSection />
      <AboutSection />
      <ResetSection />
    </ScrollContent>
  </StackScreen>
);
