import { memo, useContext, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FEELINGS } from '../../../constants/visit';
import { ScrollRevealContext } from '../../../context/ScrollRevealContext';
import { spacing } from '../../../theme';
import { CheckboxRow } from '../../common/CheckboxRow';
import { ChipGroup } from '../../common/ChipGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { BloodAdvisory } from '../BloodAdvisory';

export const SymptomFields = memo(() => {
  const { field: feeling } = useController({ name: 'feeling' });
  const { field: bloodSeen } = useController({ name: 'bloodSeen' });
  const { revealView } = useContext(ScrollRevealContext);
  const advisoryRef = useRef(null);
  const [wasBloodSeen] = useState(bloodSeen.value);

  // The advisory would otherwise appear below the visible part of the form.
  const revealNewAdvisory = () => {
    if (!wasBloodSeen) {
      revealView(advisoryRef.current);
    }
  };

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
      {bloodSeen.value && (
        <View ref={advisoryRef} onLayout={revealNewAdvisory}>
          <BloodAdvisory />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
