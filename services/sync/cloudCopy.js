import {
  readPendingCopyDeletions,
  writePendingCopyDeletions,
} from '../../repositories/sync/pendingCopyDeletionRepository';
import { findSyncLink } from '../../repositories/sync/syncRepository';
import { createId } from '../../utils/ids';
import { createSyncError, isZoneMissing } from './syncErrors';

/**
 * The record whose payload is the `copyId`. A zone that is deleted and created
 * again has the same name, so only this tells it from the earlier copy.
 */
export const MARKER_NAME = 'copy';

/** Binds the transport to `accountId`. Each call throws once `isCancelled()`. */
export const createZoneClient = (
  cloudKit,
  accountId,
  isCancelled = () => false,
) => {
  const throwIfCancelled = () => {
    if (isCancelled()) {
      throw createSyncError('cancelled');
    }
  };
  const bindMethod =
    methodName =>
    async (...args) => {
      throwIfCancelled();
      const result = await cloudKit[methodName](accountId, ...args);
      throwIfCancelled();
      return result;
    };
  return {
    accountId,
    createZone: bindMethod('createZone'),
    deleteZone: bindMethod('deleteZone'),
    fetchChanges: bindMethod('fetchChanges'),
    fetchRecords: bindMethod('fetchRecords'),
    saveRecords: bindMethod('saveRecords'),
  };
};

/** Fetches the records named `names`. Throws unless the zone holds `copyId`. */
export const fetchFromCopy = async (zone, copyId, names = []) => {
  const records = await zone.fetchRecords([MARKER_NAME, ...names]);
  if (records.find(({ name }) => name === MARKER_NAME)?.payload !== copyId) {
    throw createSyncError('copy_deleted');
  }
  return records.filter(({ name }) => name !== MARKER_NAME);
};

/** Returns null if the account has no copy. */
const findCopyId = async zone => {
  try {
    const [marker] = await zone.fetchRecords([MARKER_NAME]);
    return marker?.payload ?? null;
  } catch (error) {
    if (!isZoneMissing(error)) {
      throw error;
    }
    // After a key reset, the zone cannot be decrypted and has to be recreated.
    if (error.code === 'encryption_reset') {
      await zone.deleteZone();
    }
    return null;
  }
};

/** Returns the id of the account's copy, creating an empty one if it has none. */
export const openCopy = async zone => {
  const existingCopyId = await findCopyId(zone);
  if (existingCopyId !== null) {
    return existingCopyId;
  }
  await zone.createZone();
  const payload = createId();
  const conflictNames = await zone.saveRecords([
    { name: MARKER_NAME, payload, changeTag: null },
  ]);
  // On a conflict, another device created the copy first.
  const copyId = conflictNames.length === 0 ? payload : await findCopyId(zone);
  if (copyId === null) {
    throw createSyncError('unavailable');
  }
  return copyId;
};

export const hasPendingDeletion = async ({ secureStore }) =>
  (await readPendingCopyDeletions(secureStore)).length > 0;

/** Marks the linked copy for deletion, in storage that survives a reset. */
export const scheduleCopyDeletion = async ({ database, secureStore }) => {
  const link = await findSyncLink(database);
  if (link) {
    const { accountId, copyId } = link;
    const deletions = await readPendingCopyDeletions(secureStore);
    await writePendingCopyDeletions(secureStore, [
      ...deletions.filter(deletion => deletion.copyId !== copyId),
      { accountId, copyId },
    ]);
  }
};

/** Completes the deletions of the zone's account. A newer copy is not deleted. */
export const deletePendingCopies = async ({ secureStore }, zone) => {
  const copyIds = (await readPendingCopyDeletions(secureStore))
    .filter(({ accountId }) => accountId === zone.accountId)
    .map(({ copyId }) => copyId);
  if (copyIds.length === 0) {
    return;
  }
  if (copyIds.includes(await findCopyId(zone))) {
    await zone.deleteZone();
  }
  const deletions = await readPendingCopyDeletions(secureStore);
  await writePendingCopyDeletions(
    secureStore,
    deletions.filter(({ copyId }) => !copyIds.includes(copyId)),
  );
};
