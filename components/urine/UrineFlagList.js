import { StyleSheet, View } from 'react-native';
import { getFlagsByUrgency } from '../../services/urine/flagSelection';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';

/** Compact tags for `flags`, an array of flag values. Renders nothing when it is empty. */
export const UrineFlagList = ({ flags }) =>
  flags.length === 0 ? null : (
    <View style={styles.list}>
      {getFlagsByUrgency(flags).map(flag => (
        <View
          key={flag.value}
          style={[styles.tag, flag.urgency === 'urgent' && styles.urgentTag]}
        >
          <View style={[styles.dot, { backgroundColor: flag.hex }]} />
          <AppText variant="micro" color="textSecondary">
            {flag.name}
          </AppText>
        </View>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  urgentTag: { backgroundColor: colors.dangerSurface },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.textMuted,
  },
});
