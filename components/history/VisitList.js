import { useCallback, useDeferredValue, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useListScroll } from '../../hooks/history/useListScroll';
import { spacing } from '../../theme';
import { formatMonth } from '../../utils/months';
import { QueryContent } from '../common/QueryContent';
import { StateMessage } from '../common/StateMessage';
import { DayHeading } from './DayHeading';
import { VisitRow } from './VisitRow';

/** Headings and rows in the first render, whatever the month's visit count. */
const INITIAL_ITEM_COUNT = 8;

/** The rows of a selected day that fit under the calendar. */
const VISIBLE_ROW_COUNT = 4;

const createSections = (days = [], selectedDate, maxRowCount) =>
  days
    .filter(day => !selectedDate || day.localDate === selectedDate)
    .map(day => ({
      key: day.localDate,
      data: day.visits.slice(0, maxRowCount),
      visitCount: day.visits.length,
    }));

/** The visits of `month` or of `selectedDate`, under `calendar`. `query` is the month's query result. */
export const VisitList = ({
  query,
  month,
  isActive,
  selectedDate,
  calendar,
  onOpenVisit,
  onShowMonth,
}) => {
  const { listRef, onListLayout, onCalendarLayout } = useListScroll(
    isActive,
    selectedDate,
  );
  const days = query.isError ? undefined : query.data?.days;
  // The other rows of a newly selected day follow in an interruptible render.
  const deferredDate = useDeferredValue(selectedDate);
  const maxRowCount =
    selectedDate && selectedDate !== deferredDate
      ? VISIBLE_ROW_COUNT
      : Infinity;
  const sections = useMemo(
    () => createSections(days, selectedDate, maxRowCount),
    [days, maxRowCount, selectedDate],
  );
  const renderItem = useCallback(
    ({ item }) => <VisitRow visit={item} onPress={onOpenVisit} />,
    [onOpenVisit],
  );

  const renderHeading = (localDate, visitCount) => (
    <DayHeading
      localDate={localDate}
      visitCount={visitCount}
      onShowMonth={selectedDate ? () => onShowMonth(month) : undefined}
    />
  );

  const renderEmptyState = () => (
    <>
      {selectedDate && renderHeading(selectedDate, 0)}
      <StateMessage
        title={
          selectedDate
            ? 'No visits on this day'
            : `No visits in ${formatMonth(month)}`
        }
        message="If you missed one, tap + to add it."
      />
    </>
  );

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderItem={renderItem}
      renderSectionHeader={({ section }) =>
        renderHeading(section.key, section.visitCount)
      }
      ListHeaderComponent={
        <View onLayout={onCalendarLayout} style={styles.calendar}>
          {/* An unmarked calendar would read as a month with no visits. */}
          {!query.isError && calendar}
        </View>
      }
      ListEmptyComponent={
        <QueryContent
          query={{ ...query, data: days }}
          errorTitle="This month couldn’t be loaded"
        >
          {renderEmptyState}
        </QueryContent>
      }
      stickySectionHeadersEnabled
      // iOS ignores a tap on the status bar if several scroll views accept it.
      scrollsToTop={isActive}
      initialNumToRender={INITIAL_ITEM_COUNT}
      maxToRenderPerBatch={INITIAL_ITEM_COUNT}
      windowSize={isActive ? 3 : 1}
      onLayout={onListLayout}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  calendar: { paddingBottom: spacing.sm },
  content: { flexGrow: 1, paddingBottom: spacing.sm },
});
