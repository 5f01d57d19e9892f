import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';

/** A spinner. A given `label` is also shown below it. */
export const LoadingState = ({ label }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label ?? 'Loading'}
    style={styles.container}
  >
    <ActivityIndicator size="large" color={colors.accent} aria-hidden />
    {label && (
      <AppText color="textSecondary" align="center">
        {label}…
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
