import { nanoid } from '@reduxjs/toolkit';
import {
  cacheEntitlement,
  fetchEntitlement,
  openManagePage,
  purchasePlan,
  readCachedEntitlement,
  restoreEntitlement,
} from '../../services/membership/membershipService';
import { logError } from '../../utils/errors';
import {
  entitlementLoaded,
  entitlementRequested,
  selectEntitlement,
  selectEntitlementRequestId,
} from './membershipSlice';

export const loadCachedEntitlement = () => (dispatch, _, platform) => {
  dispatch(entitlementLoaded(readCachedEntitlement(platform)));
};

const saveEntitlement = entitlement => (dispatch, _, platform) => {
  cacheEntitlement(platform, entitlement);
  dispatch(entitlementLoaded(entitlement));
};

/** Reads the store's entitlements. A failure keeps the known entitlement. */
export const refreshEntitlement =
  () => async (dispatch, getState, platform) => {
    const requestId = nanoid();
    dispatch(entitlementRequested(requestId));
    try {
      const entitlement = await fetchEntitlement(platform);
      // A purchase, a reset or a newer read makes this answer stale.
      if (selectEntitlementRequestId(getState()) === requestId) {
        dispatch(saveEntitlement(entitlement));
      }
    } catch (error) {
      if (error?.code !== 'store_unreachable') {
        logError('Reading entitlements', error);
      }
    }
  };

/** Resolves to 'purchased', 'pending' or 'cancelled'. */
export const purchaseMembership =
  productId => async (dispatch, _, platform) => {
    const { status, entitlement } = await purchasePlan(platform, productId);
    if (status === 'purchased') {
      dispatch(saveEntitlement(entitlement));
    }
    return status;
  };

/** Resolves to 'restored', 'none' or 'cancelled'. */
export const restoreMembership = () => async (dispatch, _, platform) => {
  const { status, entitlement } = await restoreEntitlement(platform);
  if (status !== 'cancelled') {
    dispatch(saveEntitlement(entitlement));
  }
  return status;
};

/** iOS shows the page as a sheet, with no foreground event when it closes. */
export const manageMembership = () => async (dispatch, getState, platform) => {
  await openManagePage(platform, selectEntitlement(getState()));
  await dispatch(refreshEntitlement());
};
