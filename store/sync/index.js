export const syncFeature = {};
