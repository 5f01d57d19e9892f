export const SyncSection = () => null;
