import { StyleSheet, View } from 'react-native';
import { getHealthSources } from '../../constants/healthSources';
import { URINE_FLAGS } from '../../constants/urineFlags';
import {
  CHART_LIMITS,
  READING_TIPS,
  ROUTINE_SIGNS,
  URGENT_SIGNS,
} from '../../constants/urineWording';
import { useSetting } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { Deferred } from '../common/Deferred';
import { FullScreenModal } from '../common/FullScreenModal';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeading } from '../common/SectionHeading';
import { BulletCard } from './guide/BulletCard';
import { ScaleTable } from './guide/ScaleTable';
import { SourceList } from './guide/SourceList';
import { HydrationTipsSwitch } from './HydrationTipsSwitch';
import { TipList } from './TipList';
import { UrineFlagDetails } from './UrineFlagDetails';

const GuideSection = ({ title, children }) => (
  <View style={styles.section}>
    <SectionHeading title={title} />
    {children}
  </View>
);

export const UrineGuide = ({ onClose }) => {
  const hydrationTipsOn = useSetting('hydrationTipsOn');
  return (
    <FullScreenModal title="Urine colour guide" onClose={onClose}>
      <ScrollContent contentStyle={styles.content}>
        <GuideSection title="The scale">
          <ScaleTable hydrationTipsOn={hydrationTipsOn} />
          <Card>
            <HydrationTipsSwitch />
          </Card>
        </GuideSection>
        <Deferred>
          <GuideSection title="How to read it">
            <Card>
              <TipList tips={READING_TIPS} />
            </Card>
          </GuideSection>
          <GuideSection title="What changes the colour">
            <Card style={styles.flags}>
              {URINE_FLAGS.map(flag => (
                <UrineFlagDetails key={flag.value} flag={flag} />
              ))}
            </Card>
          </GuideSection>
          <GuideSection title="When to see a doctor">
            <BulletCard
              title="Urgently"
              titleColor="danger"
              items={URGENT_SIGNS}
            />
            <BulletCard title="When you can" items={ROUTINE_SIGNS} />
          </GuideSection>
          <GuideSection title="The chart’s limits">
            <BulletCard items={CHART_LIMITS} />
          </GuideSection>
          <GuideSection title="Sources">
            <SourceList sources={getHealthSources('urine')} />
          </GuideSection>
        </Deferred>
      </ScrollContent>
    </FullScreenModal>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xs },
  section: { gap: spacing.md },
  flags: { gap: spacing.lg },
});
