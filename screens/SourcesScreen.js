import { AppText } from '../components/common/AppText';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeading } from '../components/common/SectionHeading';
import { StackScreen } from '../components/layout/StackScreen';
import { SourceList } from '../components/urine/guide/SourceList';
import { CREDITS } from '../constants/credits';
import { getHealthSources } from '../constants/healthSources';

export const SourcesScreen = () => (
  <StackScreen title="Sources">
    <ScrollContent>
      <AppText color="textSecondary">
        Twoply’s health information follows this published guidance. Its
        publishers haven’t reviewed or endorsed the app.
      </AppText>
      <SectionHeading title="Urine and hydration" />
      <SourceList sources={getHealthSources('urine')} />
      <SectionHeading title="Stool and bowel habits" />
      <SourceList sources={getHealthSources('stool')} />
      <SectionHeading title="Credits" />
      <SourceList sources={CREDITS} />
    </ScrollContent>
  </StackScreen>
);
