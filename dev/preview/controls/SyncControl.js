export const SyncControl = () => null;
