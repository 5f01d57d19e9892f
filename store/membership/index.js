import { registerMembershipListeners } from './membershipListeners';
import { membershipSlice } from './membershipSlice';
import { loadCachedEntitlement } from './membershipThunks';

export { selectIsMember } from './membershipSlice';

export const membershipFeature = {
  slices: [membershipSlice],
  registerListeners: registerMembershipListeners,
  loadOptionalState: loadCachedEntitlement,
};
