import { useSelector } from 'react-redux';
import { selectToday } from '../store/clockSlice';

/** Returns today's local date, and re-renders at midnight. */
export const useToday = () => useSelector(selectToday);
