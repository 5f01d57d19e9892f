import { memo } from 'react';
import { useSelector } from 'react-redux';
import { listPeakIndexes } from '../../services/insights/counts';
import {
  describeHours,
  formatHour,
} from '../../services/insights/insightsText';
import { selectUses24HourClock } from '../../store/clockSlice';
import { ChartCard } from '../charts/ChartCard';
import { CountChart } from '../charts/CountChart';

const LABEL_INTERVAL_HOURS = 6;

export const HoursCard = memo(({ hourCounts }) => {
  const uses24HourClock = useSelector(selectUses24HourClock);
  const peakHours = listPeakIndexes(hourCounts);
  const bars = hourCounts.map((count, hour) => ({
    key: String(hour),
    count,
    label:
      hour % LABEL_INTERVAL_HOURS === 0
        ? formatHour(hour, uses24HourClock)
        : '',
    isHighlighted: peakHours.includes(hour),
  }));

  return (
    <ChartCard
      title="Time of day"
      {...describeHours(hourCounts, uses24HourClock)}
    >
      {peakHours.length > 0 && <CountChart bars={bars} />}
    </ChartCard>
  );
});
