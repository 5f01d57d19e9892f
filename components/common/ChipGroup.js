import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';

/** An optional single choice: a tap on the selected chip clears it to null. */
export const ChipGroup = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={option.value}
        title={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value === value ? null : option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
});
