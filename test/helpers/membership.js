import { cacheEntitlement } from '../../services/membership/membershipService';

/**
 * Makes the user a yearly member, in the store and in the offline cache. Call it
 * before `renderApp`. `overrides` are entitlement fields, such as `expiresAt`.
 */
export const grantMembership = (platform, overrides) =>
  cacheEntitlement(platform, platform.billing.grantEntitlement(overrides));
