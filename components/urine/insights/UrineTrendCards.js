import { memo } from 'react';
import { DayByDayCard } from './DayByDayCard';
import { DistributionCard } from './DistributionCard';
import { TimeOfDayCard } from './TimeOfDayCard';

/** Draws `statistics`, a result of `calculateUrineStatistics`. It loads no visits. */
export const UrineTrendCards = memo(
  ({ statistics, hydrationTipsOn, onDayPress }) => (
    <>
      <DistributionCard
        statistics={statistics}
        hydrationTipsOn={hydrationTipsOn}
      />
      {statistics.usableCount + statistics.excludedCount > 0 && (
        <DayByDayCard
          key={statistics.dayCount}
          statistics={statistics}
          onDayPress={onDayPress}
        />
      )}
      {statistics.hasTrend && <TimeOfDayCard statistics={statistics} />}
    </>
  ),
);
