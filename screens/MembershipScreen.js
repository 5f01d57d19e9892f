import { useState } from 'react';
import { StackScreen } from '../components/layout/StackScreen';
import { MemberOverview } from '../components/membership/MemberOverview';
import { MembershipOffer } from '../components/membership/MembershipOffer';
import { useBillingActions } from '../hooks/membership/useBillingActions';
import { useMembershipStatus } from '../hooks/membership/useMembershipStatus';

export const MembershipScreen = () => {
  const billing = useBillingActions();
  const statusText = useMembershipStatus();
  const isMember = statusText !== null;
  const [wasMemberOnOpen] = useState(isMember);

  return (
    <StackScreen title="Membership">
      {isMember ? (
        <MemberOverview
          billing={billing}
          statusText={statusText}
          isNewMember={!wasMemberOnOpen}
        />
      ) : (
        <MembershipOffer billing={billing} />
      )}
    </StackScreen>
  );
};
