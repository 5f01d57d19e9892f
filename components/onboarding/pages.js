import { StyleSheet } from 'react-native';
import { DISCLAIMER_INTRO, SEE_DOCTOR_FACT } from '../../constants/disclaimer';
import { PRIVACY_INTRO, PRIVACY_SUMMARY } from '../../constants/privacy';
import { spacing } from '../../theme';
import { RoomScene } from '../art/rooms/RoomScene';
import { HealthSwitch } from '../health/HealthSwitch';
import { NotificationsSwitch } from '../reminders/NotificationsSwitch';
import { FactList } from '../settings/FactList';
import { PageIntro } from '../settings/PageIntro';
import { SettingsSection } from '../settings/SettingsSection';
import { PendingDeletionNotice } from '../sync/PendingDeletionNotice';
import { SyncSwitch } from '../sync/SyncSwitch';

const WelcomePage = ({ isCurrent }) => (
  <>
    <PendingDeletionNotice />
    <RoomScene
      speech="Hello! I’m Ply"
      isAnimated={isCurrent}
      style={styles.scene}
    />
    <PageIntro
      title="Welcome to Twoply"
      message="Time a visit with one tap and log it in a few more. Ply keeps you company, and you earn rolls to decorate the bathroom."
    />
  </>
);

const PrivacyPage = () => (
  <>
    <PageIntro {...PRIVACY_INTRO} />
    <FactList facts={PRIVACY_SUMMARY} />
  </>
);

const DisclaimerPage = () => (
  <>
    <PageIntro {...DISCLAIMER_INTRO} artHeightFraction={0.13} />
    <FactList facts={[SEE_DOCTOR_FACT]} />
    <SettingsSection title="Optional extras">
      <NotificationsSwitch />
      <HealthSwitch />
      <SyncSwitch />
    </SettingsSection>
  </>
);

export const ONBOARDING_PAGES = [WelcomePage, PrivacyPage, DisclaimerPage];

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    minHeight: 220,
    maxHeight: 480,
    marginBottom: spacing.md,
  },
});
