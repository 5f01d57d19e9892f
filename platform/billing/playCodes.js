import { createErrorMapper } from './billingErrors';

/** Values of BillingClient.BillingResponseCode. */
export const RESPONSE_CODES = {
  serviceTimeout: -3,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  billingUnavailable: 3,
  itemAlreadyOwned: 7,
  networkError: 12,
};

/** Values of Purchase.PurchaseState. */
export const PURCHASE_STATES = { purchased: 1, pending: 2 };

const UNREACHABLE_CODES = {
  [RESPONSE_CODES.serviceTimeout]: 'store_unreachable',
  [RESPONSE_CODES.serviceDisconnected]: 'store_unreachable',
  [RESPONSE_CODES.serviceUnavailable]: 'store_unreachable',
  [RESPONSE_CODES.networkError]: 'store_unreachable',
};

// BILLING_UNAVAILABLE means that Google Play is absent, blocked or signed out,
// except as the result of the payment sheet, where it means a declined payment.
export const mapPaymentError = createErrorMapper(UNREACHABLE_CODES);

export const mapOfferError = createErrorMapper({
  ...UNREACHABLE_CODES,
  [RESPONSE_CODES.billingUnavailable]: 'purchases_not_allowed',
});

export const mapQueryError = createErrorMapper({
  ...UNREACHABLE_CODES,
  [RESPONSE_CODES.billingUnavailable]: 'store_unreachable',
});
