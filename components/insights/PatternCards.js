import { useGetPatternsQuery } from '../../store/insights/insightsApi';
import { QueryContent } from '../common/QueryContent';
import { BristolCard } from './BristolCard';
import { DurationCard } from './DurationCard';
import { HoursCard } from './HoursCard';

/** The members' cards for `range`. */
export const PatternCards = ({ range }) => (
  <QueryContent
    isInline
    query={useGetPatternsQuery(range)}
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
