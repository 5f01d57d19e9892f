import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayLabel } from '../../services/history/historyText';
import { colors, COMPACT_FONT_SCALE, radii } from '../../theme';
import { toDayOfMonth } from '../../utils/months';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { UrineDrop } from '../urine/UrineDrop';
import { VisitDots } from './VisitDots';
import { WarningMark } from './WarningMark';

const DROP_SIZE = 19;

/** `day` is the summary of `localDate`, or undefined when it has no visits. */
export const CalendarDay = memo(
  ({ localDate, day, isLoaded, isToday, isFuture, isSelected, onPress }) => {
    const numberColor = day || isSelected ? 'textPrimary' : 'textMuted';
    return (
      <Touchable
        label={getDayLabel({ localDate, day, isToday, isLoaded })}
        role="radio"
        aria-checked={isSelected}
        disabled={isFuture && !day}
        onPress={() => onPress(localDate)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <View style={[styles.number, isToday && styles.todayNumber]}>
          <AppText
            variant="captionBold"
            color={isToday ? 'textOnLight' : numberColor}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {toDayOfMonth(localDate)}
          </AppText>
        </View>
        {day && (
          <>
            <VisitDots
              visitCount={day.visits.length}
              stoolCount={day.stoolCount}
            />
            <View style={styles.marks}>
              {day.medianColour && (
                <UrineDrop value={day.medianColour} size={DROP_SIZE} />
              )}
              {(day.bloodSeen || day.urineFlags.length > 0) && (
                <WarningMark bloodSeen={day.bloodSeen} />
              )}
            </View>
          </>
        )}
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    flexGrow: 1,
    minHeight: 54,
    paddingVertical: 2,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedCell: {
    borderColor: colors.link,
    backgroundColor: colors.primarySurface,
  },
  number: { alignItems: 'center', minWidth: 26, borderRadius: radii.pill },
  todayNumber: { backgroundColor: colors.link },
  marks: { flexDirection: 'row', alignItems: 'center', height: DROP_SIZE + 1 },
});
