import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from './AppText';

/** A section title, with `children` as the actions at its right. */
export const SectionHeading = ({ title, color, children }) => (
  <View style={styles.row}>
    <AppText variant="label" color={color} role="heading" style={styles.title}>
      {title}
    </AppText>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The negative margin keeps 44 pt targets from making the heading taller.
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -11,
  },
});
