import { isFirstMorningReading } from '../../services/urine/readings';
import { useGetPreviousReadingQuery } from '../../store/urine/urineApi';

/**
 * Returns `{previousReading, isFirstOfMorning}` for a saved or draft `visit`.
 * They are null and false until the query succeeds, so logging never waits for it.
 */
export const useReadingContext = visit => {
  const { currentData } = useGetPreviousReadingQuery({
    id: visit.id,
    startedAt: visit.startedAt,
  });
  return {
    previousReading: currentData ?? null,
    isFirstOfMorning:
      currentData !== undefined && isFirstMorningReading(visit, currentData),
  };
};
