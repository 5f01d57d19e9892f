import { useSelector } from 'react-redux';
import { formatResultAge } from '../../services/toilets/toiletText';
import { selectNow } from '../../store/clockSlice';

/** Returns "just now" or "5 min ago", or null without a `result`. */
export const useResultAge = result => {
  const now = useSelector(selectNow);
  return result && formatResultAge(now - result.fetchedAt);
};
