import {
  findSyncLink,
  listQueueEntries,
  replaceSyncLink,
  updateLastSyncedAt,
} from '../../repositories/sync/syncRepository';
import { runExclusively } from '../../utils/runExclusively';
import {
  createZoneClient,
  deletePendingCopies,
  fetchFromCopy,
  hasPendingDeletion,
  openCopy,
} from './cloudCopy';
import { createSyncError } from './syncErrors';
import { downloadChanges, uploadQueue } from './transfer';

const connectToZone = async ({ cloudKit }, isCancelled) =>
  createZoneClient(cloudKit, await cloudKit.getAccountId(), isCancelled);

const createLink = async ({ database }, zone) => {
  const link = {
    accountId: zone.accountId,
    copyId: await openCopy(zone),
    changeToken: null,
  };
  await database.runTransaction(transaction =>
    replaceSyncLink(transaction, link),
  );
  return link;
};

const verifyLink = async (zone, link) => {
  if (link.accountId !== zone.accountId) {
    throw createSyncError('account_changed');
  }
  await fetchFromCopy(zone, link.copyId);
  return link;
};

/**
 * Downloads, merges and uploads. Returns `{lastSyncedAt, unreadableCount}`, or
 * rejects with an error that has a `code`. Only `shouldRelink` lets records go
 * to a different account or copy than before. `onRecordsChanged` is called after
 * each merge that wrote something.
 */
export const syncRecords = (
  platform,
  { shouldRelink = false, isCancelled, onRecordsChanged = () => {} } = {},
) =>
  runExclusively(platform.cloudKit, async () => {
    const zone = await connectToZone(platform, isCancelled);
    await deletePendingCopies(platform, zone);
    const storedLink = await findSyncLink(platform.database);
    const link =
      storedLink && !shouldRelink
        ? await verifyLink(zone, storedLink)
        : await createLink(platform, zone);
    const context = { platform, zone, link, onRecordsChanged };
    await downloadChanges(context);
    const unreadableCount = await uploadQueue(context);
    const lastSyncedAt = Date.now();
    await updateLastSyncedAt(platform.database, lastSyncedAt);
    return { lastSyncedAt, unreadableCount };
  });

/** Uses the network only if a deletion is pending. */
export const completePendingDeletions = async platform => {
  if (await hasPendingDeletion(platform)) {
    await runExclusively(platform.cloudKit, async () =>
      deletePendingCopies(platform, await connectToZone(platform)),
    );
  }
};

export const hasQueuedRecords = async ({ database }) =>
  (await listQueueEntries(database, { limit: 1 })).length > 0;

export const loadLastSyncedAt = async ({ database }) =>
  (await findSyncLink(database))?.lastSyncedAt ?? null;
