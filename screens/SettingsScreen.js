import { AppIconSection } from '../components/appIcon/AppIconSection';
import { Deferred } from '../components/common/Deferred';
import { ScrollContent } from '../components/common/ScrollContent';
import { IslandSkinSection } from '../components/extensions/IslandSkinSection';
import { HealthSection } from '../components/health/HealthSection';
import { StackScreen } from '../components/layout/StackScreen';
import { MembershipBanner } from '../components/membership/MembershipBanner';
import { RemindersSection } from '../components/reminders/RemindersSection';
import { AboutSection } from '../components/settings/AboutSection';
import { DataSection } from '../components/settings/DataSection';
import { PrivacySection } from '../components/settings/PrivacySection';
import { ResetSection } from '../components/settings/ResetSection';

export const SettingsScreen = () => (
  <StackScreen title="Settings">
    <ScrollContent>
      <MembershipBanner />
      <RemindersSection />
      <PrivacySection />
      <Deferred>
        <HealthSection />
        <DataSection />
        <AppIconSection />
        <IslandSkinSection />
        <AboutSection />
        <ResetSection />
      </Deferred>
    </ScrollContent>
  </StackScreen>
);
