export const toiletsFeature = {};
