import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasHiddenShade } from '../../constants/urineFlags';
import { useReadingContext } from '../../hooks/urine/useReadingContext';
import { useSetting } from '../../hooks/useSettings';
import {
  getFlagsForColour,
  toggleUrineFlag,
} from '../../services/urine/flagSelection';
import { spacing } from '../../theme';
import { FieldError } from '../common/FieldError';
import { SectionHeading } from '../common/SectionHeading';
import { TextButton } from '../common/TextButton';
import { FlagPicker } from './picker/FlagPicker';
import { ShadeComparison } from './picker/ShadeComparison';
import { VialPicker } from './picker/VialPicker';
import { UrineFlagAdvisories } from './UrineFlagAdvisories';
import { UrineGuideButton } from './UrineGuideButton';

/**
 * The urine part of the visit form. `startedAt`, `localDate`, `utcOffsetMinutes`
 * and `visitId` (when editing) locate the previous reading.
 */
export const UrineColourField = ({
  colour,
  flags,
  isBloodSeen,
  startedAt,
  localDate,
  utcOffsetMinutes,
  visitId,
  error,
  onColourChange,
  onFlagsChange,
  onBloodSeenChange,
}) => {
  const hydrationTipsOn = useSetting('hydrationTipsOn');
  const readingContext = useReadingContext({
    id: visitId,
    startedAt,
    localDate,
    utcOffsetMinutes,
  });
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);

  const applySelection = useCallback(
    selection => {
      if (selection.colour !== colour) {
        onColourChange(selection.colour);
      }
      if (selection.flags !== flags) {
        onFlagsChange(selection.flags);
      }
    },
    [colour, flags, onColourChange, onFlagsChange],
  );

  const selectColour = useCallback(
    value =>
      applySelection({ colour: value, flags: getFlagsForColour(flags, value) }),
    [applySelection, flags],
  );

  return (
    <View style={styles.field}>
      <SectionHeading title="Urine colour">
        <TextButton
          title="Compare"
          label="Compare shades"
          onPress={() => setOpenModal('comparison')}
        />
        <UrineGuideButton />
      </SectionHeading>
      <VialPicker
        colour={colour}
        flags={flags}
        hydrationTipsOn={hydrationTipsOn}
        onChange={selectColour}
        {...readingContext}
      />
      <FieldError message={error} />
      <UrineFlagAdvisories
        flags={flags}
        isBloodSeen={isBloodSeen}
        onMarkBloodSeen={() => onBloodSeenChange(true)}
      />
      <TextButton
        title={
          flags.length > 0
            ? 'Change how it looked'
            : 'Pink, brown, cloudy or something else?'
        }
        onPress={() => setOpenModal('flags')}
        style={styles.flagsButton}
      />
      {openModal === 'comparison' && (
        <ShadeComparison
          initialColour={colour}
          hydrationTipsOn={hydrationTipsOn && !hasHiddenShade(flags)}
          onChoose={value => {
            selectColour(value);
            closeModal();
          }}
          onClose={closeModal}
        />
      )}
      {openModal === 'flags' && (
        <FlagPicker
          flags={flags}
          onToggle={value =>
            applySelection(toggleUrineFlag({ colour, flags }, value))
          }
          onClose={closeModal}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  flagsButton: { justifyContent: 'flex-start', marginVertical: -spacing.sm },
});
