import { StyleSheet } from 'react-native';
import { URINE_FLAGS } from '../../../constants/urineFlags';
import { usePlatform } from '../../../context/PlatformContext';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FullScreenModal } from '../../common/FullScreenModal';
import { Icon } from '../../common/Icon';
import { ScrollContent } from '../../common/ScrollContent';
import { Touchable } from '../../common/Touchable';
import { UrineFlagDetails } from '../UrineFlagDetails';

/** The page of appearances outside the scale. Each tap calls `onToggle` with a flag value. */
export const FlagPicker = ({ flags, onToggle, onClose }) => {
  const { haptics } = usePlatform();

  const toggleFlag = value => {
    haptics.playSelection();
    onToggle(value);
  };

  return (
    <FullScreenModal title="How did it look?" onClose={onClose}>
      <ScrollContent contentStyle={styles.content}>
        <AppText color="textSecondary">
          Tick any that match. Many have a harmless cause.
        </AppText>
        {URINE_FLAGS.map(flag => {
          const isChecked = flags.includes(flag.value);
          return (
            <Touchable
              key={flag.value}
              role="checkbox"
              label={`${flag.name}. ${flag.causes} ${flag.advice}`}
              aria-checked={isChecked}
              onPress={() => toggleFlag(flag.value)}
              style={[styles.option, isChecked && styles.checkedOption]}
            >
              <UrineFlagDetails flag={flag}>
                <Icon
                  name={
                    isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'
                  }
                  size={24}
                  color={isChecked ? 'link' : 'textMuted'}
                />
              </UrineFlagDetails>
            </Touchable>
          );
        })}
      </ScrollContent>
      <Button title="Done" onPress={onClose} style={styles.doneButton} />
    </FullScreenModal>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  option: {
    padding: spacing.md - 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  checkedOption: {
    borderColor: colors.link,
    backgroundColor: colors.primarySurface,
  },
  doneButton: { marginHorizontal: spacing.screen, marginVertical: spacing.md },
});
