export const SyncAttentionNotice = () => null;
