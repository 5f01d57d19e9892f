import { defineRecord } from './keyValueRecord';

/** The entitlement that the store last reported, or null. Used while offline. */
export const entitlementRecord = defineRecord('entitlement', null);
