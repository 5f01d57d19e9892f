import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

/** A centred empty, error or locked state. `children` are its actions. */
export const StateMessage = ({ art, title, message, children }) => (
  <View style={styles.container}>
    {art}
    <AppText variant="heading" align="center" role="heading">
      {title}
    </AppText>
    {message && (
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.screen,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
