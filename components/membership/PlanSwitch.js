import { useSelector } from 'react-redux';
import { formatPlanPrice } from '../../services/membership/membershipText';
import { usePlansQuery } from '../../store/membership/membershipApi';
import { selectEntitlement } from '../../store/membership/membershipSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { BillingOutcome } from './BillingOutcome';

/** Offers a member the other plan. Renders nothing until its price is known. */
export const PlanSwitch = ({ billing }) => {
  const { productId } = useSelector(selectEntitlement);
  const { data: plans } = usePlansQuery();
  const otherPlan = plans?.find(plan => plan.productId !== productId);
  if (!otherPlan) {
    return null;
  }
  const isRequested =
    billing.name === 'switch' && billing.productId === otherPlan.productId;

  return (
    <>
      <Button
        title={`Switch to ${otherPlan.name.toLowerCase()}`}
        variant="secondary"
        isBusy={isRequested && billing.isBusy}
        onPress={() => billing.switchPlan(otherPlan.productId)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {`${formatPlanPrice(
          otherPlan,
        )} until you cancel. The time left on your plan is credited.`}
      </AppText>
      {isRequested && (
        <BillingOutcome status={billing.status} error={billing.error} />
      )}
    </>
  );
};
