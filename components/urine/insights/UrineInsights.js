import { memo } from 'react';
import { useSettings } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { useGetUrineStatisticsQuery } from '../../../store/urine/urineApi';
import { QueryContent } from '../../common/QueryContent';
import { UrineTrendCards } from './UrineTrendCards';

/** Loads and draws the urine trends of the `dayCount` days up to today. */
export const UrineInsights = memo(({ dayCount, onDayPress }) => {
  const { hydrationTipsOn } = useSettings();
  const query = useGetUrineStatisticsQuery({ endDate: useToday(), dayCount });
  return (
    <QueryContent
      isInline
      query={query}
      errorTitle="Your colour trends couldn’t be loaded"
    >
      {statistics => (
        <UrineTrendCards
          statistics={statistics}
          hydrationTipsOn={hydrationTipsOn}
          onDayPress={onDayPress}
        />
      )}
    </QueryContent>
  );
});
