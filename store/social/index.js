export const socialFeature = {};
