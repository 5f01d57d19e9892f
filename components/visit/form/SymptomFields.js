import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FEELINGS } from '../../../constants/visit';
import { spacing } from '../../../theme';
import { CheckboxRow } from '../../common/CheckboxRow';
import { ChipGroup } from '../../common/ChipGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { BloodAdvisory } from '../BloodAdvisory';

export const SymptomFields = () => {
  const { field: feeling } = useController({ name: 'feeling' });
  const { field: bloodSeen } = useController({ name: 'bloodSeen' });

  return (
    <View style={styles.fields}>
      <SectionHeading title="How did it feel?" />
      <ChipGroup
        label="How did it feel?"
        options={FEELINGS}
        value={feeling.value}
        onChange={feeling.onChange}
      />
      <CheckboxRow
        label="Blood seen"
        isChecked={bloodSeen.value}
        onChange={bloodSeen.onChange}
      />
      {bloodSeen.value && <BloodAdvisory />}
    </View>
  );
};

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
