import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { describeDays } from '../../../services/urine/statisticsText';
import { spacing } from '../../../theme';
import { formatLocalDate } from '../../../utils/format';
import { ChartCard } from '../../charts/ChartCard';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { DayColumn } from './DayColumn';

const VISIBLE_DAY_COUNT = 7;

/** Seven columns at a time, opening on the latest. `statistics.days` ends today. */
export const DayByDayCard = ({ statistics, onDayPress }) => {
  const { days, excludedCount } = statistics;
  const maxFirstIndex = days.length - VISIBLE_DAY_COUNT;
  const [firstIndex, setFirstIndex] = useState(maxFirstIndex);
  const [width, measureWidth] = useLayoutWidth();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const columnWidth = width / VISIBLE_DAY_COUNT;

  const clampIndex = index => Math.min(maxFirstIndex, Math.max(0, index));
  const scrollToIndex = (index, animated = !isMotionReduced) =>
    scrollViewRef.current?.scrollTo({
      x: clampIndex(index) * columnWidth,
      animated,
    });
  const trackScroll = ({ nativeEvent }) =>
    setFirstIndex(
      clampIndex(Math.round(nativeEvent.contentOffset.x / columnWidth)),
    );
  const formatDate = index => formatLocalDate(days[index].localDate, 'd MMM');

  return (
    <ChartCard
      isLight
      title="Day by day"
      finding={describeDays(statistics)}
      details={['One drop per visit. Tap a day to open it.']}
      footnotes={[
        excludedCount > 0
          ? 'Earliest at the top. Dashed drops had a tint.'
          : 'Earliest at the top.',
      ]}
    >
      {maxFirstIndex > 0 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            color="textOnLight"
            label="Earlier days"
            disabled={firstIndex === 0}
            onPress={() => scrollToIndex(firstIndex - VISIBLE_DAY_COUNT)}
          />
          <AppText
            variant="captionBold"
            color="textOnLight"
            align="center"
            style={styles.range}
          >
            {formatDate(firstIndex)} –{' '}
            {formatDate(firstIndex + VISIBLE_DAY_COUNT - 1)}
          </AppText>
          <IconButton
            icon="chevron-right"
            color="textOnLight"
            label="Later days"
            disabled={firstIndex === maxFirstIndex}
            onPress={() => scrollToIndex(firstIndex + VISIBLE_DAY_COUNT)}
          />
        </View>
      )}
      <View
        testID="urine-day-columns"
        onLayout={measureWidth}
        style={styles.columns}
      >
        {width > 0 && (
          <ScrollView
            ref={scrollViewRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={columnWidth}
            scrollEventThrottle={50}
            onScroll={trackScroll}
            onContentSizeChange={() => scrollToIndex(firstIndex, false)}
          >
            {days.map((day, index) => (
              <DayColumn
                key={day.localDate}
                day={day}
                width={columnWidth}
                isToday={index === days.length - 1}
                onPress={onDayPress}
              />
            ))}
          </ScrollView>
        )}
      </View>
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm },
  range: { flex: 1 },
  columns: { marginHorizontal: -spacing.sm },
});
