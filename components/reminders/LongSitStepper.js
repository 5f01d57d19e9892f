import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { LONG_SIT_STEP_MINUTES } from '../../constants/reminders';
import {
  MAX_LONG_SIT_MINUTES,
  MIN_LONG_SIT_MINUTES,
} from '../../constants/settings';
import { usePlatform } from '../../context/PlatformContext';
import { useChangeSettings, useSetting } from '../../hooks/useSettings';
import { colors, COMPACT_FONT_SCALE, radii } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { OptionRow } from './OptionRow';

export const LongSitStepper = () => {
  const { haptics } = usePlatform();
  const longSitMin = useSetting('longSitMin');
  const changeSettings = useChangeSettings();

  const saveMinutes = minutes => {
    haptics.playSelection();
    changeSettings({ longSitMin: minutes });
    AccessibilityInfo.announceForAccessibility(`${minutes} minutes`);
  };

  return (
    <OptionRow title="After">
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          size={20}
          label="Remind me sooner"
          disabled={longSitMin <= MIN_LONG_SIT_MINUTES}
          onPress={() => saveMinutes(longSitMin - LONG_SIT_STEP_MINUTES)}
        />
        <AppText
          variant="control"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {longSitMin} min
        </AppText>
        <IconButton
          icon="plus"
          size={20}
          label="Remind me later"
          disabled={longSitMin >= MAX_LONG_SIT_MINUTES}
          onPress={() => saveMinutes(longSitMin + LONG_SIT_STEP_MINUTES)}
        />
      </View>
    </OptionRow>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  value: { minWidth: 56 },
});
