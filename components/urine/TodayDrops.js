import { StyleSheet, View } from 'react-native';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useToday } from '../../hooks/useToday';
import { isUsableReading } from '../../services/urine/readings';
import { formatReadings } from '../../services/urine/readingText';
import { useGetDayReadingsQuery } from '../../store/urine/urineApi';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { UrineDrop } from './UrineDrop';

const DROP_SIZE = 26;

/** Today's readings, oldest first. Those that do not fit become a "+N" count. */
export const TodayDrops = () => {
  const { currentData: readings = [] } = useGetDayReadingsQuery(useToday());
  const [width, measureWidth] = useLayoutWidth();
  if (readings.length === 0) {
    return null;
  }

  const slotCount = Math.max(2, Math.floor(width / DROP_SIZE));
  const hiddenCount =
    width > 0 && readings.length > slotCount
      ? readings.length - slotCount + 1
      : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={`Today’s urine colours: ${formatReadings(readings)}`}
      style={styles.row}
    >
      <AppText
        variant="captionBold"
        color="textOnLight"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        Today
      </AppText>
      <View testID="today-drops" onLayout={measureWidth} style={styles.drops}>
        {hiddenCount > 0 && (
          <AppText
            variant="micro"
            color="textOnLightMuted"
            allowFontScaling={false}
            style={styles.hiddenCount}
          >
            +{hiddenCount}
          </AppText>
        )}
        {readings.slice(hiddenCount).map(reading => (
          <UrineDrop
            key={reading.id}
            value={reading.urineColour}
            size={DROP_SIZE}
            isShadeHidden={!isUsableReading(reading)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 38,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.lightSurface,
  },
  drops: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
  },
  hiddenCount: { width: DROP_SIZE },
});
