// Each comparator is a total order on the versions of one record, and returns a
// positive number when `first` wins. Keeping the maximum of a total order is
// what makes a merge commutative, associative and idempotent.

const serializeRecord = record =>
  JSON.stringify(record, Object.keys(record).sort());

// Compares code units, because collation differs between devices.
const compareContent = (first, second) => {
  const firstJson = serializeRecord(first);
  const secondJson = serializeRecord(second);
  return Number(firstJson > secondJson) - Number(firstJson < secondJson);
};

export const isSameContent = (first, second) =>
  compareContent(first, second) === 0;

// Leaves room below a user's version for the automatic ones of another device.
const MIN_USER_VERSION_STEP_MS = 100;

/** For a user's change: after the last version, even if the clock was set back. */
export const getNextUpdatedAt = record =>
  Math.max(Date.now(), (record?.updatedAt ?? 0) + MIN_USER_VERSION_STEP_MS);

/** For bookkeeping, which must lose to any edit or deletion on another device. */
export const getAutomaticUpdatedAt = record => record.updatedAt + 1;

export const isTombstone = version => version.deletedAt !== undefined;

/** For visits, tombstones and owned items: the latest wins, then a deletion. */
export const compareVersions = (first, second) =>
  first.updatedAt - second.updatedAt ||
  Number(isTombstone(first)) - Number(isTombstone(second)) ||
  compareContent(first, second);

/** The earliest wins, as when two devices buy the same item. */
export const compareRollTransactions = (first, second) =>
  second.at - first.at || compareContent(first, second);

/** Returns a Map from each value of `keyName` to its winning version. */
export const indexWinners = (versions, compare, keyName = 'id') => {
  const winners = new Map();
  for (const version of versions) {
    const winner = winners.get(version[keyName]);
    if (!winner || compare(version, winner) > 0) {
      winners.set(version[keyName], version);
    }
  }
  return winners;
};

/** Returns `{version, storedVersion}` for each version that is new or wins. */
export const selectChanges = (
  versions,
  storedVersions,
  compare,
  keyName = 'id',
) => {
  const storedByKey = indexWinners(storedVersions, compare, keyName);
  return versions
    .map(version => ({
      version,
      storedVersion: storedByKey.get(version[keyName]),
    }))
    .filter(
      ({ version, storedVersion }) =>
        !storedVersion || compare(version, storedVersion) > 0,
    );
};
