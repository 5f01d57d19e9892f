import { useSelector } from 'react-redux';
import { selectIsMember } from '../../store/membership';

export const useIsMember = () => useSelector(selectIsMember);
