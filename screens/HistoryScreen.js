import { useCallback } from 'react';
import { QueryContent } from '../components/common/QueryContent';
import { ScrollContent } from '../components/common/ScrollContent';
import { EmptyHistory } from '../components/history/EmptyHistory';
import { MonthPager } from '../components/history/MonthPager';
import { MonthToolbar } from '../components/history/MonthToolbar';
import { TabScreen } from '../components/layout/TabScreen';
import { useHistorySelection } from '../hooks/history/useHistorySelection';
import { useToday } from '../hooks/useToday';
import { getMaxMonth } from '../services/history/calendar';
import { formatVisitCount } from '../services/history/historyText';
import { useGetHistoryMonthQuery } from '../store/history/historyApi';
import { formatMonth } from '../utils/months';

export const HistoryScreen = ({ navigation }) => {
  const today = useToday();
  const { month, selectedDate, toggleDay, showMonth } = useHistorySelection();
  const query = useGetHistoryMonthQuery(month);

  const addVisit = () =>
    navigation.navigate('AddPastVisit', {
      localDate: selectedDate ?? undefined,
    });
  const openVisit = useCallback(
    visitId => navigation.navigate('VisitDetail', { visitId }),
    [navigation],
  );

  if (!query.data?.firstVisitDate) {
    return (
      <TabScreen title="History">
        <ScrollContent>
          <QueryContent
            query={query}
            errorTitle="Your history couldn’t be loaded"
          >
            {() => <EmptyHistory onAddVisit={addVisit} />}
          </QueryContent>
        </ScrollContent>
      </TabScreen>
    );
  }

  const { firstVisitDate, lastVisitDate } = query.data;
  const { days, visitCount } = query.currentData ?? {};
  const maxMonth = getMaxMonth(today, lastVisitDate);
  const monthName = formatMonth(month, 'MMMM');

  return (
    <TabScreen
      title="History"
      subtitle={
        days ? `${formatVisitCount(visitCount)} in ${monthName}` : monthName
      }
    >
      <MonthToolbar
        month={month}
        maxMonth={maxMonth}
        firstVisitDate={firstVisitDate}
        onShowMonth={showMonth}
        onAddVisit={addVisit}
      />
      <MonthPager
        month={month}
        maxMonth={maxMonth}
        selectedDate={selectedDate}
        onToggleDay={toggleDay}
        onShowMonth={showMonth}
        onOpenVisit={openVisit}
      />
    </TabScreen>
  );
};
