import { PENDING_DELETION_PREFIX } from '../../constants/secureStore';

const ITEM_NAME = `${PENDING_DELETION_PREFIX}cloudCopies`;

/** Returns the `{accountId, copyId}` of each iCloud copy that awaits deletion. */
export const readPendingCopyDeletions = async secureStore =>
  JSON.parse(await secureStore.getItem(ITEM_NAME)) ?? [];

export const writePendingCopyDeletions = (secureStore, deletions) =>
  deletions.length > 0
    ? secureStore.setItem(ITEM_NAME, JSON.stringify(deletions))
    : secureStore.removeItem(ITEM_NAME);
