import { useDeferredValue } from 'react';
import { useGetPatternsQuery } from '../../store/insights/insightsApi';
import { QueryContent } from '../common/QueryContent';
import { BristolCard } from './BristolCard';
import { DurationCard } from './DurationCard';
import { HoursCard } from './HoursCard';

/** The members' cards for `range`. They are below the fold, so they render interruptibly. */
export const PatternCards = ({ range }) => (
  <QueryContent
    isInline
    query={useDeferredValue(useGetPatternsQuery(range))}
    errorTitle="Your patterns couldn’t be loaded"
  >
    {({ hourCounts, bristolCounts, durations }) => (
      <>
        <HoursCard hourCounts={hourCounts} />
        <BristolCard bristolCounts={bristolCounts} />
        <DurationCard durations={durations} />
      </>
    )}
  </QueryContent>
);
