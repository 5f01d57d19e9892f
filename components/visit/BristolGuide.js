import { StyleSheet, View } from 'react-native';
import { BRISTOL_GROUPS, BRISTOL_TYPES } from '../../constants/bristol';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Deferred } from '../common/Deferred';
import { FullScreenModal } from '../common/FullScreenModal';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { BristolTile } from './BristolTile';

/** The page slides up from the bottom edge, so these are revealed first. */
const INITIAL_CARD_COUNT = 3;

const TypeCard = ({ type }) => {
  const isLargeText = useIsLargeText();
  return (
    <Card accessible style={!isLargeText && styles.rowCard}>
      <BristolTile type={type.value} size={84} />
      <View style={styles.text}>
        <AppText variant="label">{`${type.value} · ${type.name}`}</AppText>
        <AppText color="textSecondary" style={styles.description}>
          {type.description}
        </AppText>
        <AppText
          variant="captionBold"
          color={type.group === 'ideal' ? 'link' : 'warning'}
        >
          {BRISTOL_GROUPS[type.group].meaning}
        </AppText>
      </View>
    </Card>
  );
};

const renderCard = type => <TypeCard key={type.value} type={type} />;

export const BristolGuide = ({ onClose }) => (
  <FullScreenModal title="Bristol guide" onClose={onClose}>
    <ScrollContent contentStyle={styles.content}>
      <AppText color="textSecondary">
        The Bristol scale sorts stool by shape, from hardest to softest. Choose
        the closest match. A single visit says little; the pattern over weeks is
        what counts.
      </AppText>
      {BRISTOL_TYPES.slice(0, INITIAL_CARD_COUNT).map(renderCard)}
      <Deferred>
        {BRISTOL_TYPES.slice(INITIAL_CARD_COUNT).map(renderCard)}
        <Notice
          icon="calendar-check"
          title="What’s usual"
          message="Anything from three times a day to three times a week. Try to be up again within 5 to 10 minutes."
        />
        <Notice
          tone="warning"
          icon="doctor"
          title="When to see a doctor"
          message="Book an appointment if you see blood, or if a change lasts three weeks. Black or dark red stool and bloody diarrhea are urgent. Twoply is not medical advice."
        />
      </Deferred>
    </ScrollContent>
  </FullScreenModal>
);

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  rowCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  text: { flexShrink: 1, gap: 2 },
  description: { fontSize: 14, lineHeight: 19 },
});
