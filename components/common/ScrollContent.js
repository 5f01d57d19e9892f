import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** The padded, scrolling body of a screen, sheet or modal. */
export const ScrollContent = ({ contentStyle, ...scrollViewProps }) => (
  <ScrollView
    focusable
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentStyle]}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
});
