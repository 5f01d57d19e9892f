import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';

/** A labelled control, indented under the switch that it belongs to. */
export const OptionRow = ({ title, children }) => (
  <View style={styles.row}>
    <AppText color="textSecondary" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 22 + spacing.md,
    marginBottom: spacing.sm,
  },
  title: { flexGrow: 1 },
});
