export const securityFeature = {};
