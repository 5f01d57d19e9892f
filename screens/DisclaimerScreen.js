import { StackScreen } from '../components/layout/StackScreen';
import { FactPage } from '../components/settings/FactPage';
import { DISCLAIMER_INTRO, DISCLAIMER_SECTIONS } from '../constants/disclaimer';

export const DisclaimerScreen = () => (
  <StackScreen title="Disclaimer">
    <FactPage intro={DISCLAIMER_INTRO} sections={DISCLAIMER_SECTIONS} />
  </StackScreen>
);
