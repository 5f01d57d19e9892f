import { YEARLY_PLAN } from '../../../constants/membership';
import { createStoreKitBilling } from '../../../platform/billing/createStoreKitBilling';
import { MS_PER_DAY } from '../../../utils/dates';
import { createNativeError } from '../../fakes/createNativeError';
import { createNativeModuleMock } from '../../helpers/nativeModules';

const { productId } = YEARLY_PLAN;
const getTimeInDays = dayCount => Date.now() + dayCount * MS_PER_DAY;

const createTransaction = overrides => ({
  productId,
  isVerified: true,
  isRevoked: false,
  isUpgraded: false,
  expiresAt: getTimeInDays(30),
  willAutoRenew: true,
  ...overrides,
});

let storeKit;
let emitEvent;
let billing;

beforeEach(() => {
  ({ nativeModule: storeKit, emitEvent } =
    createNativeModuleMock('NativeStoreKitIOS'));
  storeKit.listCurrentEntitlements.mockResolvedValue([]);
  billing = createStoreKitBilling(storeKit);
});

const readEntitlements = overrides => {
  storeKit.listCurrentEntitlements.mockResolvedValue([
    createTransaction(overrides),
  ]);
  return billing.getEntitlements();
};

const completePurchase = overrides => {
  storeKit.purchaseProduct.mockResolvedValue({
    status: 'success',
    transaction: createTransaction(overrides),
  });
  return billing.purchaseProduct(productId);
};

test('a verified subscription grants access until its expiry', async () => {
  expect(await readEntitlements()).toEqual([
    {
      productId,
      expiresAt: getTimeInDays(30),
      isExpiryEstimated: false,
      willRenew: true,
    },
  ]);
});

test.each(['isRevoked', 'isUpgraded'])('%s grants nothing', async field => {
  expect(await readEntitlements({ [field]: true })).toEqual([]);
});

test('a grace period extends access without being a renewal date', async () => {
  expect(
    await readEntitlements({
      expiresAt: getTimeInDays(-1),
      gracePeriodExpiresAt: getTimeInDays(15),
    }),
  ).toMatchObject([{ expiresAt: getTimeInDays(15), isExpiryEstimated: true }]);
});

test('a current entitlement without renewal information lasts a day', async () => {
  expect(
    await readEntitlements({
      expiresAt: getTimeInDays(-1),
      willAutoRenew: undefined,
    }),
  ).toMatchObject([
    { expiresAt: getTimeInDays(1), isExpiryEstimated: true, willRenew: null },
  ]);
});

test('an unverified entitlement rejects instead of ending the membership', () =>
  expect(readEntitlements({ isVerified: false })).rejects.toMatchObject({
    code: 'verification_failed',
  }));

test('a verified purchase returns its entitlement', async () => {
  expect(await completePurchase()).toMatchObject({
    status: 'purchased',
    entitlement: { productId, expiresAt: getTimeInDays(30) },
  });
});

test.each([
  ['unverified', () => ({ isVerified: false }), 'verification_failed'],
  ['revoked', () => ({ isRevoked: true }), 'purchase_inactive'],
  ['expired', () => ({ expiresAt: getTimeInDays(-1) }), 'purchase_inactive'],
])('a purchase that is %s rejects', (_, getOverrides, code) =>
  expect(completePurchase(getOverrides())).rejects.toMatchObject({ code }),
);

test.each([
  ['pending', 'pending'],
  ['userCancelled', 'cancelled'],
])('the purchase result %s is %s', async (nativeStatus, status) => {
  storeKit.purchaseProduct.mockResolvedValue({ status: nativeStatus });
  expect(await billing.purchaseProduct(productId)).toEqual({ status });
});

test('a cancellation that StoreKit throws is not a failure', async () => {
  storeKit.purchaseProduct.mockRejectedValue(
    createNativeError('userCancelled'),
  );
  expect(await billing.purchaseProduct(productId)).toEqual({
    status: 'cancelled',
  });
});

test.each([
  ['networkError', 'store_unreachable'],
  ['purchaseNotAllowed', 'purchases_not_allowed'],
  ['unknown', 'unknown'],
])('the error %s rejects with %s', async (nativeCode, code) => {
  storeKit.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));
  await expect(billing.purchaseProduct(productId)).rejects.toMatchObject({
    code,
  });
});

test('restore returns the entitlements that the sync brings', async () => {
  storeKit.syncWithAppStore.mockImplementation(async () => {
    storeKit.listCurrentEntitlements.mockResolvedValue([createTransaction()]);
  });
  expect(await billing.restorePurchases()).toMatchObject([{ productId }]);
});

test('restore returns null when sign-in is cancelled', async () => {
  storeKit.syncWithAppStore.mockRejectedValue(
    createNativeError('userCancelled'),
  );
  expect(await billing.restorePurchases()).toBeNull();
});

test('restore rejects when the store is unreachable', async () => {
  storeKit.syncWithAppStore.mockRejectedValue(
    createNativeError('networkError'),
  );
  await expect(billing.restorePurchases()).rejects.toMatchObject({
    code: 'store_unreachable',
  });
});

test('a listener receives updates from the start until it unsubscribes', () => {
  const listener = jest.fn();
  storeKit.observeTransactions.mockImplementation(() =>
    emitEvent('onTransactionUpdated'),
  );
  billing.subscribe(listener)();
  emitEvent('onTransactionUpdated');
  expect(listener).toHaveBeenCalledTimes(1);
});
