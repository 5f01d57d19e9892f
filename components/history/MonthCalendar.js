import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { useMonthSwipe } from '../../hooks/history/useMonthSwipe';
import { useToday } from '../../hooks/useToday';
import { listCalendarWeeks } from '../../services/history/calendar';
import { selectFirstWeekday } from '../../store/clockSlice';
import {
  colors,
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { formatLocalDate } from '../../utils/format';
import { toMonth } from '../../utils/months';
import { AppText } from '../common/AppText';
import { CalendarDay } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';

const MIN_GRID_WIDTH = 7 * MIN_TOUCH_SIZE;

/** `days` holds the day summaries of `month`, and is undefined until they load. */
export const MonthCalendar = ({
  month,
  maxMonth,
  days,
  selectedDate,
  translateX,
  onToggleDay,
  onShowMonth,
}) => {
  const today = useToday();
  const weeks = listCalendarWeeks(month, useSelector(selectFirstWeekday));
  const gesture = useMonthSwipe({ month, maxMonth, translateX, onShowMonth });
  // On a narrow phone the margins shrink so that each day stays 44 pt wide.
  const marginHorizontal = Math.min(
    spacing.screen,
    (useWindowDimensions().width - MIN_GRID_WIDTH) / 2,
  );

  // Weeks that have not started are left out, which leaves more height for the list.
  const visibleWeeks = weeks.filter(
    ([firstDate]) =>
      firstDate <= today || days?.some(day => day.localDate >= firstDate),
  );

  const renderDay = localDate => (
    <View key={localDate} style={styles.column}>
      {toMonth(localDate) === month && (
        <CalendarDay
          localDate={localDate}
          day={days?.find(day => day.localDate === localDate)}
          isLoaded={days !== undefined}
          isToday={localDate === today}
          isFuture={localDate > today}
          isSelected={localDate === selectedDate}
          onPress={onToggleDay}
        />
      )}
    </View>
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.card, { marginHorizontal }]}>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weeks[0].map(localDate => (
            <AppText
              key={localDate}
              variant="micro"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.column}
            >
              {formatLocalDate(localDate, 'EEE')}
            </AppText>
          ))}
        </View>
        <Animated.View style={{ transform: [{ translateX }] }}>
          {visibleWeeks.map(week => (
            <View key={week[0]} style={styles.week}>
              {week.map(renderDay)}
            </View>
          ))}
        </Animated.View>
        <CalendarLegend />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  weekdays: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
