import { findPlan, MEMBERSHIP_PLANS } from '../../constants/membership';
import { entitlementRecord } from '../../repositories/membershipRepository';
import { logError, UserError } from '../../utils/errors';

/**
 * `platform.billing`: the app's interface to StoreKit and Play Billing. A method
 * rejects with an error whose `code` is 'store_unreachable' when the store cannot
 * be asked, 'purchases_not_allowed' when the device forbids payments, and any
 * other value for any other failure.
 *
 * @typedef {object} Billing
 * @property {(productIds: string[]) => Promise<Product[]>} loadProducts
 *   Omits the ids that the store does not offer.
 * @property {(productId: string) => Promise<PurchaseResult>} purchaseProduct
 *   Shows the store's payment sheet. The adapter verifies, then finishes or
 *   acknowledges, the transaction before it resolves.
 * @property {() => Promise<Entitlement[]>} getEntitlements
 *   Returns the subscriptions that grant access now, and never prompts. An empty
 *   array ends the membership, so a failure must reject instead.
 * @property {() => Promise<Entitlement[] | null>} restorePurchases
 *   Like `getEntitlements`, after a sync with the store that may prompt for
 *   sign-in. Resolves to null when the user cancels that prompt.
 * @property {(listener: () => void) => () => void} subscribe
 *   Calls `listener` after finishing or acknowledging a transaction that arrived
 *   outside `purchaseProduct`: an approved pending purchase, a renewal or a
 *   refund. Returns the function that unsubscribes.
 * @property {(productId: string | null) => Promise<void>} openManageSubscriptions
 *   Opens the store's page for `productId`, or its list of subscriptions for null.
 */

/**
 * @typedef {object} Product
 * @property {string} productId
 * @property {string} displayPrice The recurring price as the store formats it.
 * @property {number} price The same price in whole currency units, such as 0.99.
 */

/**
 * @typedef {object} PurchaseResult
 * @property {'purchased' | 'pending' | 'cancelled'} status
 * @property {Entitlement} [entitlement] Present when `status` is 'purchased'.
 */

/**
 * @typedef {object} Entitlement
 * @property {string} productId
 * @property {number} expiresAt The best known end of access, in milliseconds since
 *   the epoch, including any grace period. It is in the future when reported.
 * @property {boolean} isExpiryEstimated True on Google Play, which gives the client
 *   no expiry date. An estimate limits offline access and is never displayed.
 * @property {boolean | null} willRenew Null when the store does not say.
 */

const BILLING_ERROR_MESSAGES = {
  store_unreachable:
    'The store can’t be reached. Check your connection and try again.',
  purchases_not_allowed:
    'Purchases are turned off on this phone. You can allow them in the phone’s settings.',
};

/** Converts a failure of `request` to a UserError, by default with `failureMessage`. */
const awaitBilling = (request, failureMessage) =>
  request.catch(error => {
    const message = BILLING_ERROR_MESSAGES[error?.code];
    if (!message) {
      logError('A billing request', error);
    }
    throw new UserError('billing_failed', message ?? failureMessage);
  });

/** Returns the membership entitlement that lasts longest, or null. */
const findLongestEntitlement = entitlements =>
  entitlements
    .filter(({ productId }) => findPlan(productId))
    .sort((first, second) => second.expiresAt - first.expiresAt)[0] ?? null;

export const isEntitlementActive = (entitlement, now) =>
  entitlement !== null && now < entitlement.expiresAt;

export const readCachedEntitlement = ({ keyValueStore }) =>
  entitlementRecord.read(keyValueStore);

export const cacheEntitlement = ({ keyValueStore }, entitlement) => {
  try {
    entitlementRecord.write(keyValueStore, entitlement);
  } catch (error) {
    // The store is the source of truth, and is read again at the next launch.
    logError('Caching the entitlement', error);
  }
};

/** Returns null when the store reports none. Rejects when it is unreachable. */
export const fetchEntitlement = async ({ billing }) =>
  findLongestEntitlement(await billing.getEntitlements());

/** Returns the plans on offer, each merged with its `Product`. */
export const loadPlans = async ({ billing }) => {
  const products = await awaitBilling(
    billing.loadProducts(MEMBERSHIP_PLANS.map(plan => plan.productId)),
    'The store didn’t answer. Try again in a moment.',
  );
  const plans = MEMBERSHIP_PLANS.flatMap(plan =>
    products
      .filter(product => product.productId === plan.productId)
      .map(product => ({ ...plan, ...product })),
  );
  if (plans.length === 0) {
    throw new UserError(
      'no_products',
      'The store isn’t offering membership at the moment. Try again later.',
    );
  }
  return plans;
};

/** Returns a `PurchaseResult`, with the entitlement read again after a purchase. */
export const purchasePlan = async (platform, productId) => {
  const result = await awaitBilling(
    platform.billing.purchaseProduct(productId),
    'The purchase didn’t go through. Check your payment method and try again. If you were charged, tap Restore.',
  );
  if (result.status !== 'purchased') {
    return result;
  }
  // A paid purchase counts even if this read fails or does not list it yet.
  const entitlement = await fetchEntitlement(platform).catch(() => null);
  return { ...result, entitlement: entitlement ?? result.entitlement };
};

/** Returns `{status, entitlement}`; `status` is 'restored', 'none' or 'cancelled'. */
export const restoreEntitlement = async ({ billing }) => {
  const entitlements = await awaitBilling(
    billing.restorePurchases(),
    'Your purchases couldn’t be restored. Please try again.',
  );
  if (entitlements === null) {
    return { status: 'cancelled' };
  }
  const entitlement = findLongestEntitlement(entitlements);
  return { status: entitlement ? 'restored' : 'none', entitlement };
};

export const openManagePage = ({ billing }, entitlement) =>
  awaitBilling(
    billing.openManageSubscriptions(entitlement?.productId ?? null),
    'The store’s page couldn’t be opened. You can manage subscriptions in the store’s own app.',
  );
