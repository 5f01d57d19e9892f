import { findPlan, WEEKLY_PLAN, YEARLY_PLAN } from '../../constants/membership';
import { getLocalDate } from '../../utils/dates';
import { formatLocalDate } from '../../utils/format';

const WEEKS_PER_YEAR = 52;

/** Returns the yearly plan's saving over 52 weekly payments, rounded down, or null. */
export const getYearlySavingPercent = plans => {
  const [yearly, weekly] = [YEARLY_PLAN, WEEKLY_PLAN].map(({ productId }) =>
    plans.find(plan => plan.productId === productId),
  );
  if (!yearly || !weekly) {
    return null;
  }
  const percent = Math.floor(
    100 * (1 - yearly.price / (weekly.price * WEEKS_PER_YEAR)),
  );
  return percent > 0 ? percent : null;
};

/** Returns "£0.99 a week". */
export const formatPlanPrice = ({ displayPrice, period }) =>
  `${displayPrice} a ${period}`;

/** Returns "Yearly plan · Renews on 17 Jun 2027". An estimated date is left out. */
export const describeEntitlement = (locale, entitlement) => {
  const { productId, expiresAt, isExpiryEstimated, willRenew } = entitlement;
  const date = formatLocalDate(getLocalDate(locale, expiresAt));
  const texts = isExpiryEstimated
    ? { true: 'Renews automatically', false: 'Won’t renew', null: 'Active' }
    : {
        true: `Renews on ${date}`,
        false: `Ends on ${date}`,
        null: `Active until ${date}`,
      };
  return `${findPlan(productId).name} plan · ${texts[willRenew]}`;
};
