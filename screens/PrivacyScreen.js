import { Card } from '../components/common/Card';
import { StackScreen } from '../components/layout/StackScreen';
import { ExternalLinkRow } from '../components/settings/ExternalLinkRow';
import { FactPage } from '../components/settings/FactPage';
import { PRIVACY_INTRO, PRIVACY_SECTIONS } from '../constants/privacy';
import { usePlatform } from '../context/PlatformContext';

export const PrivacyScreen = () => {
  const { privacyUrl } = usePlatform().config;

  return (
    <StackScreen title="Privacy">
      <FactPage intro={PRIVACY_INTRO} sections={PRIVACY_SECTIONS}>
        {privacyUrl && (
          <Card>
            <ExternalLinkRow title="Full privacy policy" url={privacyUrl} />
          </Card>
        )}
      </FactPage>
    </StackScreen>
  );
};
