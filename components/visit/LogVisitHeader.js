import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const MIN_SINGLE_LINE_WIDTH = 375;

export const LogVisitHeader = ({
  control,
  isTimingVisible,
  onToggleTiming,
  onClose,
}) => {
  const { width, fontScale } = useWindowDimensions();
  const { formatStartTime } = useFormatters();
  const [startedAt, utcOffsetMinutes, durationSec] = useWatch({
    control,
    name: ['startedAt', 'utcOffsetMinutes', 'durationSec'],
  });
  const startTime = formatStartTime({ startedAt, utcOffsetMinutes });
  const summaryParts =
    durationSec > 0 ? [startTime, formatDuration(durationSec)] : [startTime];
  const summary = summaryParts.join(' · ');
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;

  return (
    <View style={styles.header}>
      <AppText
        variant="title"
        role="heading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        Log visit
      </AppText>
      <Touchable
        label={`Edit time and duration, ${summary}`}
        aria-expanded={isTimingVisible}
        onPress={onToggleTiming}
        style={styles.timingButton}
      >
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.summary}
        >
          {isNarrow ? summaryParts.join('\n') : summary}
        </AppText>
        <Icon
          name={isTimingVisible ? 'chevron-up' : 'pencil'}
          size={15}
          color="link"
        />
      </Touchable>
      <IconButton icon="close" label="Close Log visit" onPress={onClose} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 0, marginRight: spacing.sm },
  timingButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  summary: { flexShrink: 1 },
});
