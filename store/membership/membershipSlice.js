import { createSlice } from '@reduxjs/toolkit';
import { isEntitlementActive } from '../../services/membership/membershipService';
import { selectNow } from '../clockSlice';

export const membershipSlice = createSlice({
  name: 'membership',
  // `requestId` identifies the only entitlement read whose answer still counts.
  initialState: { entitlement: null, requestId: null },
  reducers: {
    entitlementRequested: (state, { payload }) => {
      state.requestId = payload;
    },
    entitlementLoaded: (_, { payload }) => ({
      entitlement: payload,
      requestId: null,
    }),
  },
});

export const { entitlementRequested, entitlementLoaded } =
  membershipSlice.actions;

export const selectEntitlement = state => state.membership.entitlement;
export const selectEntitlementRequestId = state => state.membership.requestId;

/** Turns false when the clock passes the known expiry, also while offline. */
export const selectIsMember = state =>
  isEntitlementActive(selectEntitlement(state), selectNow(state));
