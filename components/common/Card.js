import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

/** `isLight` gives the white surface on which urine shades read correctly. */
export const Card = ({ isLight = false, style, ...viewProps }) => (
  <View style={[styles.card, isLight && styles.light, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  light: { backgroundColor: colors.lightSurface },
});
