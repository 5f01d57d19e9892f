import { WEEKLY_PLAN, YEARLY_PLAN } from '../../../constants/membership';
import { createPlayBilling } from '../../../platform/billing/createPlayBilling';
import { MS_PER_DAY } from '../../../utils/dates';
import { createNativeError } from '../../fakes/createNativeError';
import { silenceWarnings } from '../../helpers/logging';
import { createNativeModuleMock } from '../../helpers/nativeModules';

silenceWarnings();

const { productId } = YEARLY_PLAN;

const BASE_PLAN = {
  productId,
  offerId: null,
  offerToken: 'base-token',
  formattedPrice: '£14.99',
  priceAmountMicros: 14990000,
};

const createPurchase = overrides => ({
  productIds: [productId],
  purchaseToken: 'purchase-token',
  purchaseState: 1,
  isAcknowledged: false,
  isAutoRenewing: true,
  originalJson: '{}',
  signature: 'valid',
  ...overrides,
});

let play;
let emitEvent;
let billing;
let openUrl;

beforeEach(() => {
  ({ nativeModule: play, emitEvent } = createNativeModuleMock(
    'NativePlayBillingAndroid',
  ));
  play.queryOffers.mockResolvedValue([
    { ...BASE_PLAN, offerId: 'trial', offerToken: 'trial-token' },
    BASE_PLAN,
  ]);
  play.queryPurchases.mockResolvedValue([]);
  play.verifySignature.mockImplementation(
    (key, data, signature) =>
      key === 'key' && data === '{}' && signature === 'valid',
  );
  openUrl = jest.fn();
  billing = createPlayBilling({ play, licenseKey: 'key', openUrl });
});

const readEntitlements = overrides => {
  play.queryPurchases.mockResolvedValue([createPurchase(overrides)]);
  return billing.getEntitlements();
};

const completePurchase = (responseCode, purchases = []) => {
  play.launchBillingFlow.mockImplementation(async () =>
    emitEvent('onPurchasesUpdated', { responseCode, purchases }),
  );
  return billing.purchaseProduct(productId);
};

test('products are the base plans that the store offers', async () => {
  expect(
    await billing.loadProducts([productId, WEEKLY_PLAN.productId]),
  ).toEqual([{ productId, displayPrice: '£14.99', price: 14.99 }]);
});

test('nothing is sold without a licence key', async () => {
  billing = createPlayBilling({ play, licenseKey: null, openUrl });
  await expect(completePurchase(0)).rejects.toMatchObject({
    code: 'license_key_missing',
  });
  expect(play.launchBillingFlow).not.toHaveBeenCalled();
});

test('an active subscription grants an estimated week', async () => {
  expect(await readEntitlements({ isAutoRenewing: false })).toEqual([
    {
      productId,
      expiresAt: Date.now() + 7 * MS_PER_DAY,
      isExpiryEstimated: true,
      willRenew: false,
    },
  ]);
});

test.each([
  [false, [['purchase-token']]],
  [true, []],
])(
  'a read with isAcknowledged %s acknowledges %j',
  async (isAcknowledged, calls) => {
    await readEntitlements({ isAcknowledged });
    expect(play.acknowledgePurchase.mock.calls).toEqual(calls);
  },
);

test('a failed acknowledgement keeps access and is retried by the next read', async () => {
  play.acknowledgePurchase.mockRejectedValueOnce(createNativeError('12'));
  expect(await readEntitlements()).toHaveLength(1);
  await readEntitlements();
  expect(play.acknowledgePurchase).toHaveBeenCalledTimes(2);
});

test('a pending purchase is neither granted nor acknowledged', async () => {
  expect(await readEntitlements({ purchaseState: 2 })).toEqual([]);
  expect(play.acknowledgePurchase).not.toHaveBeenCalled();
});

test('a bad signature is neither granted nor acknowledged', async () => {
  await expect(readEntitlements({ signature: 'other' })).rejects.toMatchObject({
    code: 'verification_failed',
  });
  expect(play.acknowledgePurchase).not.toHaveBeenCalled();
});

test.each([-3, -1, 2, 3, 12])(
  'a read that fails with responseCode %i is unreachable, not empty',
  async responseCode => {
    play.queryPurchases.mockRejectedValue(
      createNativeError(String(responseCode)),
    );
    await expect(billing.getEntitlements()).rejects.toMatchObject({
      code: 'store_unreachable',
    });
  },
);

test('a purchase is acknowledged once, without notifying subscribers', async () => {
  const listener = jest.fn();
  billing.subscribe(listener);
  expect(await completePurchase(0, [createPurchase()])).toMatchObject({
    status: 'purchased',
    entitlement: { productId },
  });
  expect(play.acknowledgePurchase).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['cancelled', 1, []],
  ['pending', 0, [createPurchase({ purchaseState: 2 })]],
])('a purchase can be %s', async (status, responseCode, purchases) => {
  expect(await completePurchase(responseCode, purchases)).toEqual({ status });
});

test.each([
  [1, 'purchased'],
  [2, 'pending'],
])(
  'an owned product in purchaseState %i is %s',
  async (purchaseState, status) => {
    play.queryPurchases.mockResolvedValue([createPurchase({ purchaseState })]);
    expect(await completePurchase(7)).toMatchObject({ status });
  },
);

test.each([
  [3, '3'],
  [7, '7'],
  [12, 'store_unreachable'],
])(
  'a sheet that ends with responseCode %i rejects with %s',
  (responseCode, code) =>
    expect(completePurchase(responseCode)).rejects.toMatchObject({ code }),
);

test('a sheet that cannot open rejects', async () => {
  play.launchBillingFlow.mockRejectedValue(createNativeError('-1'));
  await expect(billing.purchaseProduct(productId)).rejects.toMatchObject({
    code: 'store_unreachable',
  });
});

test('buying the other plan replaces the current one', async () => {
  play.queryPurchases.mockResolvedValue([
    createPurchase({
      productIds: [WEEKLY_PLAN.productId],
      purchaseToken: 'old',
    }),
  ]);
  await completePurchase(0, [createPurchase()]);
  expect(play.launchBillingFlow).toHaveBeenCalledWith(
    productId,
    'base-token',
    WEEKLY_PLAN.productId,
    'old',
  );
});

test('a pending purchase that completes later is acknowledged, then reported', async () => {
  await completePurchase(0, [createPurchase({ purchaseState: 2 })]);
  const acknowledgementCount = await new Promise(resolve => {
    billing.subscribe(() =>
      resolve(play.acknowledgePurchase.mock.calls.length),
    );
    emitEvent('onPurchasesUpdated', {
      responseCode: 0,
      purchases: [createPurchase()],
    });
  });
  expect(acknowledgementCount).toBe(1);
});

test.each([
  [null, ''],
  [productId, `?sku=${productId}&package=app.twoply`],
])('managing %s opens its page on Google Play', async (id, query) => {
  await billing.openManageSubscriptions(id);
  expect(openUrl).toHaveBeenCalledWith(
    `https://play.google.com/store/account/subscriptions${query}`,
  );
});
