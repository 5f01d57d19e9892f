import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isUsableReading } from '../../../services/urine/readings';
import { formatReadings } from '../../../services/urine/readingText';
import { colors, radii, spacing } from '../../../theme';
import { formatLocalDate } from '../../../utils/format';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';
import { UrineDrop } from '../UrineDrop';

const DROP_SIZE = 28;
const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** One dated column of drops, earliest at the top. */
export const DayColumn = memo(
  ({ day: { localDate, readings }, width, isToday, onPress }) => (
    <Touchable
      label={`${formatLocalDate(localDate, 'EEEE d MMMM')}: ${
        readings.length > 0
          ? `colours ${formatReadings(readings)}`
          : 'no readings'
      }`}
      accessibilityHint="Opens this day in History"
      onPress={() => onPress(localDate)}
      style={[styles.column, { width }, isToday && styles.todayColumn]}
    >
      <View style={styles.header}>
        <AppText
          variant="micro"
          color="textOnLightMuted"
          {...HEADER_TEXT_PROPS}
        >
          {isToday ? 'Today' : formatLocalDate(localDate, 'EEE')}
        </AppText>
        <AppText
          variant="captionBold"
          color="textOnLight"
          {...HEADER_TEXT_PROPS}
        >
          {formatLocalDate(localDate, 'd')}
        </AppText>
      </View>
      {readings.map(reading => (
        <UrineDrop
          key={reading.id}
          value={reading.urineColour}
          size={DROP_SIZE}
          isShadeHidden={!isUsableReading(reading)}
        />
      ))}
      {readings.length === 0 && <View style={styles.emptyMark} />}
    </Touchable>
  ),
);

const styles = StyleSheet.create({
  column: {
    alignItems: 'center',
    gap: 3,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.field,
  },
  todayColumn: { backgroundColor: colors.lightSurfaceRaised },
  header: { alignItems: 'center' },
  emptyMark: {
    width: 10,
    height: 2,
    marginVertical: DROP_SIZE / 2,
    backgroundColor: colors.lightBorder,
  },
});
