import { memo } from 'react';
import { useToday } from '../../hooks/useToday';
import { describeStreaks } from '../../services/insights/insightsText';
import { useGetStreaksQuery } from '../../store/insights/insightsApi';
import { formatCount } from '../../utils/format';
import { ChartCard } from '../charts/ChartCard';
import { MeterRow } from '../charts/MeterRow';
import { Icon } from '../common/Icon';
import { QueryContent } from '../common/QueryContent';

export const StreakCard = memo(() => (
  <QueryContent
    isInline
    query={useGetStreaksQuery(useToday())}
    errorTitle="Your streaks couldn’t be loaded"
  >
    {streaks => (
      <ChartCard title="Streak" {...describeStreaks(streaks)}>
        {streaks.bestDayCount > 0 && (
          <>
            <MeterRow
              art={<Icon name="fire" color="link" />}
              label="Current"
              value={formatCount(streaks.currentDayCount, 'day')}
              fraction={streaks.currentDayCount / streaks.bestDayCount}
              color="link"
            />
            <MeterRow
              art={<Icon name="trophy" color="accent" />}
              label="Best"
              value={formatCount(streaks.bestDayCount, 'day')}
              fraction={1}
            />
          </>
        )}
      </ChartCard>
    )}
  </QueryContent>
));
