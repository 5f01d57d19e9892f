import { z } from 'zod';
import { findRecordsByIds } from '../../repositories/sync/mergeRepository';
import { listOwnedItems } from '../../repositories/shop/ownedItemRepository';
import {
  ownedItemSchema,
  rollTransactionSchema,
  tombstoneSchema,
  visitRecordSchema,
} from '../merge/recordSchemas';
import {
  compareRollTransactions,
  compareVersions,
} from '../merge/versionOrder';

// An "entry" is `{name, collection, record}`: a record with its name in iCloud.

const FORMAT_VERSION = 1;

// A tombstone has its visit's name, so saving it replaces the visit's content.
// The SQL that fills `sync_queue` builds the same names.
const COLLECTIONS = {
  visits: { prefix: 'visit:', schema: visitRecordSchema },
  tombstones: { prefix: 'visit:', schema: tombstoneSchema },
  rollTransactions: {
    prefix: 'roll:',
    schema: rollTransactionSchema,
    compare: compareRollTransactions,
  },
  ownedItems: {
    prefix: 'item:',
    schema: ownedItemSchema,
    keyName: 'itemId',
    findRecords: listOwnedItems,
  },
};

const payloadSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  collection: z.enum(Object.keys(COLLECTIONS)),
  record: z.looseObject({}),
});

const createEntry = (collection, record) => {
  const { prefix, keyName = 'id' } = COLLECTIONS[collection];
  return { name: prefix + record[keyName], collection, record };
};

export const encodePayload = ({ collection, record }) =>
  JSON.stringify({ formatVersion: FORMAT_VERSION, collection, record });

/** Returns the entry, or null if the payload is damaged or in a newer format. */
export const decodePayload = ({ name, payload }) => {
  try {
    const { collection, record } = payloadSchema.parse(JSON.parse(payload));
    const entry = createEntry(
      collection,
      COLLECTIONS[collection].schema.parse(record),
    );
    // Saving the record again would lose a field that the schema drops.
    const isComplete = Object.keys(record).every(key => key in entry.record);
    return isComplete && entry.name === name ? entry : null;
  } catch {
    return null;
  }
};

/** Either argument can be absent. */
export const isSameVersion = (first, second) => {
  if (!first || first.collection !== second?.collection) {
    return false;
  }
  const { compare = compareVersions } = COLLECTIONS[first.collection];
  return compare(first.record, second.record) === 0;
};

/** Returns `entries` as a batch for `mergeRecords`. */
export const toBatch = entries =>
  Object.fromEntries(
    Object.keys(COLLECTIONS).map(collection => [
      collection,
      entries
        .filter(entry => entry.collection === collection)
        .map(({ record }) => record),
    ]),
  );

/** Returns a Map by name that has the stored entry, if any, for each of `names`. */
export const findLocalEntries = async (transaction, names) => {
  const entries = new Map();
  for (const collection of Object.keys(COLLECTIONS)) {
    const { prefix, findRecords = findRecordsByIds } = COLLECTIONS[collection];
    const ids = names
      .filter(name => name.startsWith(prefix))
      .map(name => name.slice(prefix.length));
    for (const record of await findRecords(transaction, collection, ids)) {
      const entry = createEntry(collection, record);
      entries.set(entry.name, entry);
    }
  }
  return entries;
};
