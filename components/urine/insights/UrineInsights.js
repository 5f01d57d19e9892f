import { memo, useDeferredValue } from 'react';
import { useSetting } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { useGetUrineStatisticsQuery } from '../../../store/urine/urineApi';
import { QueryContent } from '../../common/QueryContent';
import { UrineTrendCards } from './UrineTrendCards';

/** Loads and draws the urine trends of the `dayCount` days up to today. */
export const UrineInsights = memo(({ dayCount, onDayPress }) => {
  const hydrationTipsOn = useSetting('hydrationTipsOn');
  // The cards are below the fold, so they render interruptibly.
  const query = useDeferredValue(
    useGetUrineStatisticsQuery({ endDate: useToday(), dayCount }),
  );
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
