export const BillingControl = () => null;
