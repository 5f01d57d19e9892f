import { useToday } from '../../hooks/useToday';
import { toPeriod } from '../../services/reports/reportPeriod';
import { useGetDailyCountsQuery } from '../../store/insights/insightsApi';
import { useGetReportSummaryQuery } from '../../store/reports/reportsApi';
import { getTrailingRange } from '../../utils/dates';

/** Keeps the chart of `dayCount` days and this month's report cached, so neither opens with a wait. */
export const MemberDataPreloader = ({ dayCount }) => {
  const today = useToday();
  useGetDailyCountsQuery(getTrailingRange(today, dayCount));
  useGetReportSummaryQuery({ period: toPeriod(today, 'month'), today });
  return null;
};
