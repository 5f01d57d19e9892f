/** The same product ids are used in the App Store and on Google Play. */
export const MEMBERSHIP_PLANS = [
  {
    productId: 'app.twoply.membership.yearly',
    name: 'Yearly',
    period: 'year',
  },
  {
    productId: 'app.twoply.membership.weekly',
    name: 'Weekly',
    period: 'week',
  },
];

export const [YEARLY_PLAN, WEEKLY_PLAN] = MEMBERSHIP_PLANS;

/** Returns undefined for a product that is not a membership plan. */
export const findPlan = productId =>
  MEMBERSHIP_PLANS.find(plan => plan.productId === productId);
