export const healthFeature = {};
