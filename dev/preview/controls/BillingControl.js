import { ControlCheckbox } from './ControlCheckbox';
import { ControlSection } from './ControlSection';
import { ControlSelect } from './ControlSelect';

const OUTCOME_LABELS = {
  success: 'Succeeds',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  pending: 'Stays pending',
};

export const BillingControl = ({ platform: { billing } }) => (
  <ControlSection title="Billing">
    <ControlSelect
      label="Purchase"
      options={OUTCOME_LABELS}
      defaultValue={billing.getState().purchaseOutcome}
      onChange={billing.setPurchaseOutcome}
    />
    <ControlCheckbox
      label="Store unreachable"
      defaultChecked={!billing.getState().isReachable}
      onChange={isUnreachable => billing.setReachable(!isUnreachable)}
    />
    <div className="button-row">
      <button onClick={billing.approvePendingPurchase}>Approve pending</button>
      <button onClick={billing.lapseEntitlement}>Lapse membership</button>
    </div>
  </ControlSection>
);
