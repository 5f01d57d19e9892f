import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  getUrineShade,
  MAX_URINE_COLOUR,
  MEDIUM_BAND,
  MIN_URINE_COLOUR,
} from '../../../constants/urineScale';
import {
  COMPARISON_TIPS,
  FLUID_LIMIT_NOTE,
} from '../../../constants/urineWording';
import { usePlatform } from '../../../context/PlatformContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
  getBandLabel,
  getShadeLabel,
  getShadeTitle,
} from '../../../services/urine/readingText';
import { colors, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FullScreenModal } from '../../common/FullScreenModal';
import { IconButton } from '../../common/IconButton';
import { TipList } from '../TipList';
import { ShadeCarousel } from './ShadeCarousel';

/** The full-screen white comparison. Only its Choose button calls `onChoose`. */
export const ShadeComparison = ({
  initialColour,
  hydrationTipsOn,
  onChoose,
  onClose,
}) => {
  const { haptics } = usePlatform();
  const [colour, setColour] = useState(initialColour ?? MEDIUM_BAND.minValue);
  useAnnouncement(getShadeLabel(colour, hydrationTipsOn));

  const showColour = nextColour => {
    haptics.playSelection();
    setColour(nextColour);
  };

  const chooseColour = () => {
    haptics.playSelection();
    onChoose(colour);
  };

  return (
    <FullScreenModal isLight title="Compare" onClose={onClose}>
      <ScrollView focusable contentContainerStyle={styles.content}>
        <ShadeCarousel colour={colour} onChange={showColour} />
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            color="textOnLight"
            label="Lighter shade"
            disabled={colour === MIN_URINE_COLOUR}
            onPress={() => showColour(colour - 1)}
            style={styles.stepButton}
          />
          <View accessible style={styles.name}>
            <AppText variant="title" color="textOnLight" align="center">
              {getShadeTitle(colour)}
            </AppText>
            <AppText color="textOnLightMuted" align="center">
              {getBandLabel(getUrineShade(colour).band, hydrationTipsOn)}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            color="textOnLight"
            label="Darker shade"
            disabled={colour === MAX_URINE_COLOUR}
            onPress={() => showColour(colour + 1)}
            style={styles.stepButton}
          />
        </View>
        <View style={styles.tips}>
          <TipList isLight tips={COMPARISON_TIPS} />
          {hydrationTipsOn && (
            <AppText variant="micro" color="textOnLightMuted">
              {FLUID_LIMIT_NOTE}
            </AppText>
          )}
        </View>
      </ScrollView>
      <Button
        title={`Choose shade ${colour}`}
        onPress={chooseColour}
        style={styles.chooseButton}
      />
    </FullScreenModal>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingVertical: spacing.xs },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  stepButton: { backgroundColor: colors.lightSurfaceRaised },
  name: { flex: 1 },
  tips: { gap: spacing.md, paddingHorizontal: spacing.screen },
  chooseButton: {
    marginHorizontal: spacing.screen,
    marginVertical: spacing.md,
  },
});
