import { MS_PER_DAY } from '../../utils/dates';
import {
  createBillingError,
  createErrorMapper,
  filterVerified,
} from './billingErrors';

/** Access for a current entitlement whose dates have passed or are unknown. */
const ESTIMATED_ACCESS_MS = MS_PER_DAY;

const mapError = createErrorMapper({
  networkError: 'store_unreachable',
  purchaseNotAllowed: 'purchases_not_allowed',
});

const isCancellation = error => error?.code === 'userCancelled';

const filterGranting = transactions =>
  filterVerified(transactions, ({ isVerified }) => isVerified).filter(
    ({ isRevoked, isUpgraded }) => !isRevoked && !isUpgraded,
  );

const createEntitlement = transaction => {
  const { productId, expiresAt, gracePeriodExpiresAt } = transaction;
  const now = Date.now();
  const accessEndsAt =
    [expiresAt, gracePeriodExpiresAt].find(time => time > now) ??
    now + ESTIMATED_ACCESS_MS;
  return {
    productId,
    expiresAt: Math.ceil(accessEndsAt),
    // The end of a grace period is not a renewal date, so it is not displayed.
    isExpiryEstimated: accessEndsAt !== expiresAt,
    willRenew: transaction.willAutoRenew ?? null,
  };
};

/** `storeKit` implements specs/NativeStoreKitIOS.js. Returns a `Billing`. */
export const createStoreKitBilling = storeKit => {
  const getEntitlements = async () =>
    filterGranting(
      await storeKit.listCurrentEntitlements().catch(mapError),
    ).map(createEntitlement);

  // StoreKit can answer a purchase with an earlier transaction that has expired.
  const findPurchasedEntitlement = async transaction => {
    const [entitlement] =
      filterGranting([transaction]).length > 0 &&
      transaction.expiresAt > Date.now()
        ? [createEntitlement(transaction)]
        : await getEntitlements();
    if (!entitlement) {
      throw createBillingError(
        'purchase_inactive',
        `The transaction for productId ${transaction.productId} grants no access.`,
      );
    }
    return entitlement;
  };

  const purchaseProduct = async productId => {
    const { status, transaction } = await storeKit
      .purchaseProduct(productId)
      .catch(error =>
        isCancellation(error) ? { status: 'userCancelled' } : mapError(error),
      );
    if (status === 'success') {
      const entitlement = await findPurchasedEntitlement(transaction);
      return { status: 'purchased', entitlement };
    }
    return { status: status === 'pending' ? 'pending' : 'cancelled' };
  };

  return {
    loadProducts: productIds =>
      storeKit.loadProducts(productIds).catch(mapError),
    purchaseProduct,
    getEntitlements,
    restorePurchases: () =>
      storeKit
        .syncWithAppStore()
        .then(getEntitlements, error =>
          isCancellation(error) ? null : mapError(error),
        ),
    subscribe: listener => {
      const subscription = storeKit.onTransactionUpdated(() => listener());
      storeKit.observeTransactions();
      return () => subscription.remove();
    },
    openManageSubscriptions: () =>
      storeKit.showManageSubscriptions().catch(mapError),
  };
};
