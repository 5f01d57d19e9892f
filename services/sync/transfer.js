import {
  dequeueEntries,
  dequeueNames,
  enqueueNames,
  listQueueEntries,
  updateChangeToken,
} from '../../repositories/sync/syncRepository';
import { mergeRecords } from '../merge/mergeRecords';
import { fetchFromCopy, MARKER_NAME } from './cloudCopy';
import {
  decodePayload,
  encodePayload,
  findLocalEntries,
  isSameVersion,
  toBatch,
} from './cloudRecords';
import { createSyncError } from './syncErrors';

// A `context` is `{platform, zone, link, onRecordsChanged}`.

// CloudKit accepts 400 records and 2 MB in one request.
const BATCH_SIZE = 200;
const MAX_SAVE_ATTEMPTS = 5;

const getNames = items => items.map(({ name }) => name);

/**
 * Merges `cloudRecords` and dequeues those that now match iCloud. Unreadable
 * ones are queued, so that a later version of the app fetches them again, and
 * their names are returned.
 */
const mergeCloudRecords = async (context, cloudRecords) => {
  if (cloudRecords.length === 0) {
    return [];
  }
  const decodedEntries = cloudRecords.map(decodePayload);
  const entries = decodedEntries.filter(Boolean);
  const unreadableNames = getNames(cloudRecords).filter(
    (_, index) => !decodedEntries[index],
  );
  const updateQueue = async transaction => {
    const localEntries = await findLocalEntries(transaction, getNames(entries));
    const syncedEntries = entries.filter(entry =>
      isSameVersion(entry, localEntries.get(entry.name)),
    );
    await dequeueNames(transaction, getNames(syncedEntries));
    await enqueueNames(transaction, unreadableNames);
  };
  const result = await mergeRecords(context.platform, toBatch(entries), {
    beforeCommit: updateQueue,
  });
  if (result.hasChanges) {
    context.onRecordsChanged();
  }
  return unreadableNames;
};

const fetchPage = async ({ zone, link }, changeToken) => {
  try {
    return await zone.fetchChanges(changeToken);
  } catch (error) {
    if (error.code !== 'token_expired') {
      throw error;
    }
    await fetchFromCopy(zone, link.copyId);
    return zone.fetchChanges(null);
  }
};

/** Stores each page's token after its merge, so a kill only repeats one page. */
export const downloadChanges = async context => {
  let page = { changeToken: context.link.changeToken, hasMore: true };
  while (page.hasMore) {
    page = await fetchPage(context, page.changeToken);
    await mergeCloudRecords(
      context,
      page.records.filter(({ name }) => name !== MARKER_NAME),
    );
    await updateChangeToken(context.platform.database, page.changeToken);
  }
};

/** Reads and merges the server's versions first, so that a save loses nothing. */
const saveEntries = async (context, queueEntries) => {
  const { platform, zone, link } = context;
  const names = getNames(queueEntries);
  const cloudRecords = await fetchFromCopy(zone, link.copyId, names);
  const unreadableNames = await mergeCloudRecords(context, cloudRecords);
  const localEntries = await platform.database.runTransaction(transaction =>
    findLocalEntries(transaction, names),
  );
  const cloudRecordsByName = new Map(
    cloudRecords.map(record => [record.name, record]),
  );
  const changedRecords = names
    .filter(name => localEntries.has(name) && !unreadableNames.includes(name))
    .flatMap(name => {
      const entry = localEntries.get(name);
      const cloudRecord = cloudRecordsByName.get(name);
      const changeTag = cloudRecord?.changeTag ?? null;
      return cloudRecord && isSameVersion(entry, decodePayload(cloudRecord))
        ? []
        : [{ name, payload: encodePayload(entry), changeTag }];
    });
  const conflictNames =
    changedRecords.length > 0 ? await zone.saveRecords(changedRecords) : [];
  return { conflictNames, unreadableNames };
};

/** Returns the number of records that were skipped as unreadable. */
const uploadBatch = async (context, batchEntries) => {
  let queueEntries = batchEntries;
  let unreadableCount = 0;
  for (let attempt = 0; queueEntries.length > 0; attempt++) {
    if (attempt === MAX_SAVE_ATTEMPTS) {
      throw createSyncError('unavailable');
    }
    const { conflictNames, unreadableNames } = await saveEntries(
      context,
      queueEntries,
    );
    const keptNames = new Set([...conflictNames, ...unreadableNames]);
    await dequeueEntries(
      context.platform.database,
      queueEntries.filter(({ name }) => !keptNames.has(name)),
    );
    unreadableCount += unreadableNames.length;
    queueEntries = queueEntries.filter(({ name }) =>
      conflictNames.includes(name),
    );
  }
  return unreadableCount;
};

/** Returns the number of records that were skipped as unreadable. */
export const uploadQueue = async context => {
  const listBatch = afterSequence =>
    listQueueEntries(context.platform.database, {
      afterSequence,
      limit: BATCH_SIZE,
    });
  let unreadableCount = 0;
  let queueEntries = await listBatch(0);
  while (queueEntries.length > 0) {
    unreadableCount += await uploadBatch(context, queueEntries);
    queueEntries = await listBatch(queueEntries.at(-1).sequence);
  }
  return unreadableCount;
};
