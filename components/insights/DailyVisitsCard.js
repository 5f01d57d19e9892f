import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeDailyCounts } from '../../services/insights/insightsText';
import { useGetDailyCountsQuery } from '../../store/insights/insightsApi';
import { formatLocalDate } from '../../utils/format';
import { SpotIllustration } from '../art/SpotIllustration';
import { ChartCard } from '../charts/ChartCard';
import { CountChart } from '../charts/CountChart';
import { QueryContent } from '../common/QueryContent';

const LABEL_INTERVAL = 7;

const getLabel = (days, index) => {
  const age = days.length - 1 - index;
  if (age === 0) {
    return 'Today';
  }
  if (days.length <= LABEL_INTERVAL) {
    return formatLocalDate(days[index].localDate, 'EEE');
  }
  return age % LABEL_INTERVAL === 0
    ? formatLocalDate(days[index].localDate, 'd MMM')
    : '';
};

const toBar = (day, index, days) => ({
  key: day.localDate,
  count: day.visitCount,
  label: getLabel(days, index),
  isHighlighted: index === days.length - 1,
});

const DailyCountsChart = memo(({ dailyCounts }) => (
  <ChartCard title="Visits per day" {...describeDailyCounts(dailyCounts)}>
    {dailyCounts.visitCount > 0 ? (
      <CountChart bars={dailyCounts.days.map(toBar)} />
    ) : (
      <View style={styles.emptyArt}>
        <SpotIllustration name="chart" />
      </View>
    )}
  </ChartCard>
));

/** `range` ends today. */
export const DailyVisitsCard = ({ range }) => (
  <QueryContent
    isInline
    query={useGetDailyCountsQuery(range)}
    errorTitle="Your visits couldn’t be loaded"
  >
    {dailyCounts => <DailyCountsChart dailyCounts={dailyCounts} />}
  </QueryContent>
);

const styles = StyleSheet.create({ emptyArt: { alignItems: 'center' } });
