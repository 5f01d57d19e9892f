import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';

export const LoadingState = ({ label = 'Loading' }) => (
  <View style={styles.container}>
    <ActivityIndicator size="large" color={colors.accent} aria-label={label} />
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
