import { memo, useDeferredValue } from 'react';
import { useGetHistoryMonthQuery } from '../../store/history/historyApi';
import { MonthCalendar } from './MonthCalendar';
import { VisitList } from './VisitList';

/** The calendar and the visits of `month`. */
export const MonthPage = memo(
  ({
    month,
    maxMonth,
    isActive,
    selectedDate,
    translateX,
    onToggleDay,
    onShowMonth,
    onOpenVisit,
  }) => {
    // Results also arrive while the page is hidden, when they must not block a tap.
    const query = useDeferredValue(useGetHistoryMonthQuery(month));

    return (
      <VisitList
        query={query}
        month={month}
        isActive={isActive}
        selectedDate={selectedDate}
        calendar={
          <MonthCalendar
            month={month}
            maxMonth={maxMonth}
            days={query.data?.days}
            selectedDate={selectedDate}
            translateX={translateX}
            onToggleDay={onToggleDay}
            onShowMonth={onShowMonth}
          />
        }
        onOpenVisit={onOpenVisit}
        onShowMonth={onShowMonth}
      />
    );
  },
);
