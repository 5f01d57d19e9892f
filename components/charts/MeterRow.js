import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';

const TRACK_HEIGHT = 10;

/** A horizontal bar filled to `fraction`, from 0 to 1. `color` is a key of `colors`. */
export const MeterRow = ({ label, value, fraction, color = 'accent', art }) => (
  <View style={styles.row}>
    {art}
    <View style={styles.content}>
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="captionBold">{value}</AppText>
      </View>
      <View style={styles.track}>
        {fraction > 0 && (
          <View
            style={[
              styles.fill,
              { width: `${100 * fraction}%`, backgroundColor: colors[color] },
            ]}
          />
        )}
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  content: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.surfaceRaised,
  },
  fill: {
    minWidth: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
  },
});
