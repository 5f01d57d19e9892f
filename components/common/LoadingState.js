import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';

export const LoadingState = ({ label = 'Loading' }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    style={styles.container}
  >
    <ActivityIndicator size="large" color={colors.accent} aria-hidden />
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
