import { WEEKLY_PLAN, YEARLY_PLAN } from '../../../constants/membership';
import { createEmitter } from '../../../utils/createEmitter';
import { MS_PER_DAY } from '../../../utils/dates';

const PRODUCTS = [
  { productId: WEEKLY_PLAN.productId, displayPrice: '£0.99', price: 0.99 },
  { productId: YEARLY_PLAN.productId, displayPrice: '£14.99', price: 14.99 },
];

const PERIODS_MS = {
  [WEEKLY_PLAN.productId]: 7 * MS_PER_DAY,
  [YEARLY_PLAN.productId]: 365 * MS_PER_DAY,
};

const DEFAULT_STATE = {
  purchaseOutcome: 'success',
  isReachable: true,
  entitlement: null,
  pendingProductId: null,
};

const createBillingError = code =>
  Object.assign(new Error(`Simulated billing error: ${code}.`), { code });

const createEntitlement = ({
  productId = YEARLY_PLAN.productId,
  ...overrides
} = {}) => ({
  productId,
  expiresAt: Date.now() + PERIODS_MS[productId],
  isExpiryEstimated: false,
  willRenew: true,
  ...overrides,
});

/** A store account. `onStateChange(state)` lets the preview persist it. */
export const createFakeBilling = ({ initialState, onStateChange } = {}) => {
  const emitter = createEmitter();
  const managedProductIds = [];
  let state = { ...DEFAULT_STATE, ...initialState };

  const updateState = changes => {
    state = { ...state, ...changes };
    onStateChange?.(state);
  };

  const requireReachable = () => {
    if (!state.isReachable) {
      throw createBillingError('store_unreachable');
    }
  };

  const getEntitlements = async () => {
    requireReachable();
    return state.entitlement?.expiresAt > Date.now() ? [state.entitlement] : [];
  };

  const purchaseProduct = async productId => {
    requireReachable();
    switch (state.purchaseOutcome) {
      case 'cancelled':
        return { status: 'cancelled' };
      case 'failed':
        throw createBillingError('payment_declined');
      case 'pending':
        updateState({ pendingProductId: productId });
        return { status: 'pending' };
      default:
        updateState({ entitlement: createEntitlement({ productId }) });
        return { status: 'purchased', entitlement: state.entitlement };
    }
  };

  /** Starts or renews a subscription. `overrides` are entitlement fields. */
  const grantEntitlement = overrides => {
    const entitlement = createEntitlement(overrides);
    updateState({ entitlement, pendingProductId: null });
    emitter.emit();
    return entitlement;
  };

  return {
    loadProducts: async productIds => {
      requireReachable();
      return PRODUCTS.filter(({ productId }) => productIds.includes(productId));
    },
    purchaseProduct,
    getEntitlements,
    restorePurchases: getEntitlements,
    subscribe: emitter.subscribe,
    openManageSubscriptions: async productId => {
      managedProductIds.push(productId);
    },

    managedProductIds,
    getState: () => state,
    setPurchaseOutcome: purchaseOutcome => updateState({ purchaseOutcome }),
    setReachable: isReachable => updateState({ isReachable }),
    grantEntitlement,
    approvePendingPurchase: () => {
      if (state.pendingProductId) {
        grantEntitlement({ productId: state.pendingProductId });
      }
    },
    lapseEntitlement: () => {
      updateState({ entitlement: null });
      emitter.emit();
    },
  };
};
