/**
 * Items whose name has this prefix survive `secureStore.clear()`, so that a
 * feature can finish deleting remote data after an offline "Delete all data".
 */
export const PENDING_DELETION_PREFIX = 'pendingDeletion.';
