import { useDeferredValue, useMemo, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { addMonths, toMonth } from '../../utils/months';
import { PreloadedPages } from '../common/PreloadedPages';
import { MonthPage } from './MonthPage';

/** Shows the page of `month`, and preloads those of the adjacent months. */
export const MonthPager = ({ month, maxMonth, selectedDate, ...handlers }) => {
  // Shared, so that a swipe on one calendar slides the next one in.
  const [translateX] = useState(() => new Animated.Value(0));
  // `isActive` is deferred, so the urgent render skips the memoised pages.
  const activeMonth = useDeferredValue(month);
  const months = useMemo(
    () =>
      [-1, 0, 1]
        .map(offset => addMonths(month, offset))
        .filter(pageMonth => pageMonth <= maxMonth),
    [maxMonth, month],
  );
  const selectedMonth = selectedDate && toMonth(selectedDate);

  return (
    <PreloadedPages
      activeKey={month}
      pageKeys={months}
      style={styles.pages}
      renderPage={pageMonth => (
        <MonthPage
          month={pageMonth}
          maxMonth={maxMonth}
          isActive={pageMonth === activeMonth}
          selectedDate={pageMonth === selectedMonth ? selectedDate : null}
          translateX={translateX}
          {...handlers}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({ pages: { flex: 1 } });
