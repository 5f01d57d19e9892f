import { PURCHASE_OUTCOMES } from '../../../test/fakes/billing/createFakeBilling';
import { ControlCheckbox } from './ControlCheckbox';
import { ControlSection } from './ControlSection';

export const BillingControl = ({ platform: { billing } }) => (
  <ControlSection title="Billing">
    <label>
      Purchase outcome
      <select
        defaultValue={billing.getState().purchaseOutcome}
        onChange={event => billing.setPurchaseOutcome(event.target.value)}
      >
        {PURCHASE_OUTCOMES.map(outcome => (
          <option key={outcome}>{outcome}</option>
        ))}
      </select>
    </label>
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
