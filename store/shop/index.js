export const shopFeature = {};
