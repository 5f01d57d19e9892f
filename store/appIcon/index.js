export const appIconFeature = {};
