import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { UrineDrop } from '../urine/UrineDrop';
import { VisitDot } from './VisitDots';
import { WarningMark } from './WarningMark';

const ENTRIES = [
  { title: 'Stool', mark: <VisitDot hasStool /> },
  { title: 'Urine', mark: <VisitDot /> },
  { title: 'Typical shade', mark: <UrineDrop value={3} size={15} /> },
  { title: 'Unusual', mark: <WarningMark /> },
  { title: 'Blood', mark: <WarningMark bloodSeen /> },
];

/** Hidden from screen readers, since each day's label states the same facts. */
export const CalendarLegend = memo(() => (
  <View aria-hidden style={styles.legend}>
    {ENTRIES.map(({ title, mark }) => (
      <View key={title} style={styles.entry}>
        {mark}
        <AppText
          variant="micro"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
    ))}
  </View>
));

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingVertical: spacing.sm + 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
