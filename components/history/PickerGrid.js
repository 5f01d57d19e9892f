import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Lays out `PickerOption` children in three columns. */
export const PickerGrid = ({ children }) => (
  <View role="radiogroup" style={styles.grid}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
