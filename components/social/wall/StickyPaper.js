import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';

/** A pinned square of paper. `paper` is an element of PAPERS. */
export const StickyPaper = ({ paper, tiltDegrees = 0, style, children }) => (
  <View
    style={[
      styles.paper,
      {
        backgroundColor: paper.fill,
        transform: [{ rotate: `${tiltDegrees}deg` }],
      },
      style,
    ]}
  >
    <View style={[styles.fold, { backgroundColor: paper.shade }]} />
    <View style={[styles.pin, { backgroundColor: paper.pin }]}>
      <View style={styles.pinHighlight} />
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  paper: {
    gap: spacing.sm,
    minHeight: 132,
    padding: spacing.md,
    paddingTop: spacing.screen + 2,
    borderRadius: 3,
    borderBottomRightRadius: 18,
    boxShadow: '1px 4px 6px rgba(59, 47, 42, 0.4)',
  },
  fold: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 18,
    height: 18,
    borderTopLeftRadius: 3,
    borderBottomRightRadius: 18,
  },
  pin: {
    position: 'absolute',
    top: -5,
    alignSelf: 'center',
    width: 18,
    height: 18,
    padding: 2,
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colors.outline,
    boxShadow: '1px 2px 2px rgba(59, 47, 42, 0.45)',
  },
  pinHighlight: {
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.lightSurface,
    opacity: 0.7,
  },
});
