import { useSelector } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { describeEntitlement } from '../../services/membership/membershipText';
import { selectEntitlement } from '../../store/membership/membershipSlice';
import { useIsMember } from './useIsMember';

/** Returns the member's plan and renewal as text, or null for a non-member. */
export const useMembershipStatus = () => {
  const { locale } = usePlatform();
  const entitlement = useSelector(selectEntitlement);
  return useIsMember() ? describeEntitlement(locale, entitlement) : null;
};
