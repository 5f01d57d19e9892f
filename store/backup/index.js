export const backupFeature = {};
