import { memo } from 'react';
import { describeDurations } from '../../services/insights/insightsText';
import { formatDuration } from '../../utils/format';
import { ChartCard } from '../charts/ChartCard';
import { MeterRow } from '../charts/MeterRow';
import { Icon } from '../common/Icon';

export const DurationCard = memo(({ durations }) => {
  const { timedCount, averageSec, longestSec } = durations;
  return (
    <ChartCard
      title="Time on the toilet"
      {...describeDurations(durations)}
      footnotes={
        timedCount > 0 ? ['Visits logged without the timer are left out.'] : []
      }
    >
      {timedCount > 0 && (
        <>
          <MeterRow
            art={<Icon name="timer-outline" color="link" />}
            label="Average"
            value={formatDuration(averageSec)}
            fraction={averageSec / longestSec}
            color="link"
          />
          <MeterRow
            art={<Icon name="timer-sand" color="accent" />}
            label="Longest"
            value={formatDuration(longestSec)}
            fraction={1}
          />
        </>
      )}
    </ChartCard>
  );
});
