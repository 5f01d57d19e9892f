import { StyleSheet } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const CheckboxRow = ({ label, isChecked, onChange }) => {
  const { haptics } = usePlatform();

  const toggleValue = () => {
    haptics.playSelection();
    onChange(!isChecked);
  };

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={toggleValue}
      style={styles.row}
    >
      <AppText variant="control" style={styles.label}>
        {label}
      </AppText>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isChecked ? 'link' : 'textMuted'}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1, fontSize: 16 },
});
