import { findPlan } from '../../constants/membership';
import { MS_PER_DAY } from '../../utils/dates';
import { logError } from '../../utils/errors';
import { createBillingError, filterVerified } from './billingErrors';
import {
  mapOfferError,
  mapPaymentError,
  mapQueryError,
  PURCHASE_STATES,
  RESPONSE_CODES,
} from './playCodes';

/** Google Play gives no expiry date, so each read grants this much access. */
const ESTIMATED_ACCESS_MS = 7 * MS_PER_DAY;
const MICROS_PER_UNIT = 1e6;
const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const PACKAGE_NAME = 'app.twoply';

const createEntitlement = ({ productIds, isAutoRenewing }) => ({
  productId: productIds[0],
  expiresAt: Date.now() + ESTIMATED_ACCESS_MS,
  isExpiryEstimated: true,
  willRenew: isAutoRenewing,
});

const isPurchased = ({ purchaseState }) =>
  purchaseState === PURCHASE_STATES.purchased;

/** `play` implements specs/NativePlayBillingAndroid.js. Returns a `Billing`. */
export const createPlayBilling = ({ play, licenseKey, openUrl }) => {
  let isFlowActive = false;

  const hasValidSignature = ({ originalJson, signature }) =>
    Boolean(licenseKey) &&
    play.verifySignature(licenseKey, originalJson, signature);

  // A paid purchase counts even if this fails. Every read retries it, and Google
  // Play refunds a purchase that is still unacknowledged after three days.
  const acknowledgePurchase = ({ purchaseToken }) =>
    play
      .acknowledgePurchase(purchaseToken)
      .catch(error => logError('Acknowledging a purchase', error));

  /** Verifies and acknowledges the paid `purchases`; returns their entitlements. */
  const processPurchases = async purchases => {
    const verifiedPurchases = filterVerified(
      purchases.filter(isPurchased),
      hasValidSignature,
    );
    await Promise.all(
      verifiedPurchases
        .filter(({ isAcknowledged }) => !isAcknowledged)
        .map(acknowledgePurchase),
    );
    return verifiedPurchases.map(createEntitlement);
  };

  const queryPurchases = () => play.queryPurchases().catch(mapQueryError);

  const getEntitlements = async () => processPurchases(await queryPurchases());

  /** Returns the base plan of each product. Promotional offers have an `offerId`. */
  const queryBasePlans = async productIds => {
    // Nothing is sold that could not be verified afterwards.
    if (!licenseKey) {
      throw createBillingError(
        'license_key_missing',
        'playLicenseKey is not set in release.config.json.',
      );
    }
    const offers = await play.queryOffers(productIds).catch(mapOfferError);
    return productIds.flatMap(
      id =>
        offers.find(({ productId, offerId }) => productId === id && !offerId) ??
        [],
    );
  };

  /** Resolves to the sheet's `PurchasesUpdate`. */
  const runBillingFlow = async ({ productId, offerToken }, oldPurchase) => {
    let subscription;
    const update = new Promise(resolve => {
      subscription = play.onPurchasesUpdated(resolve);
    });
    isFlowActive = true;
    try {
      await play.launchBillingFlow(
        productId,
        offerToken,
        oldPurchase?.productIds[0] ?? null,
        oldPurchase?.purchaseToken ?? null,
      );
      return await update;
    } catch (error) {
      return { responseCode: Number(error.code), purchases: [] };
    } finally {
      isFlowActive = false;
      subscription.remove();
    }
  };

  const createPurchaseResult = async ({ responseCode, purchases }) => {
    if (responseCode === RESPONSE_CODES.userCanceled) {
      return { status: 'cancelled' };
    }
    const isOk = responseCode === RESPONSE_CODES.ok;
    if (isOk || responseCode === RESPONSE_CODES.itemAlreadyOwned) {
      const current = purchases.length > 0 ? purchases : await queryPurchases();
      const [entitlement] = await processPurchases(current);
      if (entitlement) {
        return { status: 'purchased', entitlement };
      }
      const hasPendingPurchase = current.some(
        ({ purchaseState }) => purchaseState === PURCHASE_STATES.pending,
      );
      if (isOk || hasPendingPurchase) {
        return { status: 'pending' };
      }
    }
    return mapPaymentError(
      createBillingError(
        String(responseCode),
        `The billing flow ended with responseCode ${responseCode}.`,
      ),
    );
  };

  const purchaseProduct = async productId => {
    const [basePlan] = await queryBasePlans([productId]);
    if (!basePlan) {
      throw createBillingError(
        'product_unavailable',
        `Google Play has no base plan for productId ${productId}.`,
      );
    }
    // Google Play has no subscription groups: without this, both plans are billed.
    const purchases = (await queryPurchases()).filter(isPurchased);
    const oldPurchase = purchases.find(
      ({ productIds: [id] }) => id !== productId && findPlan(id),
    );
    if (oldPurchase) {
      // An unacknowledged subscription cannot be replaced.
      await processPurchases(purchases);
    }
    return createPurchaseResult(await runBillingFlow(basePlan, oldPurchase));
  };

  return {
    loadProducts: async productIds =>
      (await queryBasePlans(productIds)).map(basePlan => ({
        productId: basePlan.productId,
        displayPrice: basePlan.formattedPrice,
        price: basePlan.priceAmountMicros / MICROS_PER_UNIT,
      })),
    purchaseProduct,
    getEntitlements,
    restorePurchases: getEntitlements,
    subscribe: listener => {
      const subscription = play.onPurchasesUpdated(({ purchases }) => {
        if (!isFlowActive && purchases.length > 0) {
          processPurchases(purchases).then(
            () => listener(),
            error => logError('Processing a purchase update', error),
          );
        }
      });
      return () => subscription.remove();
    },
    openManageSubscriptions: productId =>
      openUrl(
        productId
          ? `${SUBSCRIPTIONS_URL}?sku=${productId}&package=${PACKAGE_NAME}`
          : SUBSCRIPTIONS_URL,
      ),
  };
};
