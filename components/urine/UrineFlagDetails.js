import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { UrineFlagArt } from './UrineFlagArt';

/** A flag's illustration, name, causes and advice. `children` follow the name. */
export const UrineFlagDetails = ({ flag, children }) => (
  <View style={styles.row}>
    <View style={styles.tile}>
      <UrineFlagArt value={flag.value} />
    </View>
    <View style={styles.text}>
      <View style={styles.titleRow}>
        <AppText variant="label" style={styles.title}>
          {flag.name}
        </AppText>
        {children}
      </View>
      <AppText variant="caption" color="textSecondary">
        {flag.causes}
      </AppText>
      <AppText variant={flag.urgency === 'urgent' ? 'captionBold' : 'caption'}>
        {flag.advice}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  tile: {
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.lightSurface,
  },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
