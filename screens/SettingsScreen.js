import { ScrollContent } from '../components/common/ScrollContent';
import { StackScreen } from '../components/layout/StackScreen';
import { MembershipSection } from '../components/membership/MembershipSection';
import { RemindersSection } from '../components/reminders/RemindersSection';
import { SecuritySection } from '../components/security/SecuritySection';
import { AboutSection } from '../components/settings/AboutSection';
import { PreferencesSection } from '../components/settings/PreferencesSection';
import { ResetSection } from '../components/settings/ResetSection';

export const SettingsScreen = () => (
  <StackScreen title="Settings">
    <ScrollContent>
      <MembershipSection />
      <RemindersSection />
      <PreferencesSection />
      <SecuritySection />
      <AboutSection />
      <ResetSection />
    </ScrollContent>
  </StackScreen>
);
