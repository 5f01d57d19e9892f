import { useDispatch } from 'react-redux';
import { useToday } from '../../hooks/useToday';
import {
  useGetDailyCountsQuery,
  useGetStreaksQuery,
} from '../../store/insights/insightsApi';
import { invalidateRecordsTag } from '../../store/refreshRecords';
import { QueryError } from '../common/QueryError';

/**
 * Shows one error in place of `children` when the streaks and the counts of `range`
 * both fail. Storage is then unreadable, and every card would repeat the error.
 */
export const InsightsFailureBoundary = ({ range, children }) => {
  const dispatch = useDispatch();
  const countsQuery = useGetDailyCountsQuery(range);
  const streaksQuery = useGetStreaksQuery(useToday());

  return countsQuery.isError && streaksQuery.isError ? (
    <QueryError
      title="Your insights couldn’t be loaded"
      error={countsQuery.error}
      onRetry={() => dispatch(invalidateRecordsTag())}
    />
  ) : (
    children
  );
};
