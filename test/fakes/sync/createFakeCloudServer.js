import { createNativeError } from '../createNativeError';

const MAX_RECORDS_PER_REQUEST = 400;

const toCloudRecord = ({ name, payload, sequence }) => ({
  name,
  payload,
  changeTag: String(sequence),
});

/**
 * CloudKit's servers in memory: one private zone for each account, shared by
 * any number of fake devices. `exportState()` can be passed as `initialState`.
 */
export const createFakeCloudServer = ({
  pageSize = 200,
  initialState,
} = {}) => {
  let sequence = initialState?.sequence ?? 0;
  // A zone is `{createdSequence, records, isEncryptionReset?}`.
  const zones = initialState?.zones ?? {};
  let maxRecordCount = Infinity;
  let oldestValidToken = 0;

  const requireZone = accountId => {
    const zone = zones[accountId];
    if (!zone || zone.isEncryptionReset) {
      throw createNativeError(zone ? 'encryption_reset' : 'zone_not_found');
    }
    return zone;
  };

  const requireRequestSize = items => {
    if (items.length > MAX_RECORDS_PER_REQUEST) {
      throw createNativeError('failed');
    }
  };

  const putRecord = (accountId, { name, payload }) => {
    const { records } = requireZone(accountId);
    // Deleting first keeps the keys in the order of `sequence`.
    delete records[name];
    records[name] = { name, payload, sequence: ++sequence };
  };

  const requireQuota = records => {
    if (
      maxRecordCount < Infinity &&
      Object.keys(records).length >= maxRecordCount
    ) {
      throw createNativeError('quota_exceeded');
    }
  };

  return {
    createZone: accountId => {
      zones[accountId] ??= { createdSequence: ++sequence, records: {} };
    },
    deleteZone: accountId => {
      delete zones[accountId];
    },
    fetchChanges: (accountId, changeToken) => {
      const { createdSequence, records } = requireZone(accountId);
      const since = Number(changeToken);
      if (changeToken && since < Math.max(createdSequence, oldestValidToken)) {
        throw createNativeError('token_expired');
      }
      oldestValidToken = 0;
      const changes = Object.values(records).filter(
        record => record.sequence > since,
      );
      const page = changes.slice(0, pageSize);
      const hasMore = changes.length > page.length;
      return {
        records: page.map(toCloudRecord),
        changeToken: String(hasMore ? page.at(-1).sequence : sequence),
        hasMore,
      };
    },
    fetchRecords: (accountId, names) => {
      requireRequestSize(names);
      const { records } = requireZone(accountId);
      return names.flatMap(name => records[name] ?? []).map(toCloudRecord);
    },
    /** Not atomic: the records before a quota error stay saved. */
    saveRecords: (accountId, newRecords) => {
      requireRequestSize(newRecords);
      const { records } = requireZone(accountId);
      const conflictNames = [];
      for (const record of newRecords) {
        const stored = records[record.name];
        if ((stored ? String(stored.sequence) : null) === record.changeTag) {
          requireQuota(records);
          putRecord(accountId, record);
        } else {
          conflictNames.push(record.name);
        }
      }
      return conflictNames;
    },

    putRecord,
    hasZone: accountId => accountId in zones,
    getPayload: (accountId, name) => zones[accountId]?.records[name]?.payload,
    setMaxRecordCount: count => {
      maxRecordCount = count;
    },
    /** Rejects every earlier token until a device has fetched from the start. */
    expireTokens: () => {
      oldestValidToken = sequence + 1;
    },
    resetEncryption: accountId => {
      zones[accountId].isEncryptionReset = true;
    },
    exportState: () => ({ sequence, zones }),
  };
};
