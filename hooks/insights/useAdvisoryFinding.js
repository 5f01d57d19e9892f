import { useGetAdvisoryQuery } from '../../store/insights/insightsApi';
import { useToday } from '../useToday';

/** Returns the undismissed finding of the advisory rule `name`, or a falsy value. */
export const useAdvisoryFinding = name =>
  useGetAdvisoryQuery({ name, today: useToday() }).data;
