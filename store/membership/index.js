export const membershipFeature = {};
