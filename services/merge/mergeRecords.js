import {
  deleteRollTransactions,
  findRecordsByIds,
} from '../../repositories/sync/mergeRepository';
import {
  listOwnedItems,
  upsertOwnedItems,
} from '../../repositories/shop/ownedItemRepository';
import { insertRollTransactions } from '../../repositories/shop/rollRepository';
import {
  deleteTombstones,
  upsertTombstones,
} from '../../repositories/visit/tombstoneRepository';
import {
  deleteVisits,
  upsertVisits,
} from '../../repositories/visit/visitRepository';
import { findAdjustment, isAdjustment, reconcileOverdraft } from './overdraft';
import {
  compareRollTransactions,
  compareVersions,
  indexWinners,
  isTombstone,
  selectChanges,
} from './versionOrder';

const PAGE_SIZE = 500;

const getIds = records => records.map(({ id }) => id);

const getVersions = changes => changes.map(({ version }) => version);

const isVisit = version => version !== undefined && !isTombstone(version);

/** Calls `mergePage` for each page of the winning versions, and joins the results. */
const mergePages = async (versions, compare, onPage, mergePage) => {
  const winners = [...indexWinners(versions, compare).values()];
  const changes = [];
  for (let start = 0; start < winners.length; start += PAGE_SIZE) {
    const page = winners.slice(start, start + PAGE_SIZE);
    changes.push(...(await mergePage(page)));
    await onPage?.(page.length);
  }
  return changes;
};

const findVisitChanges = async (executor, versions) =>
  selectChanges(
    versions,
    [
      ...(await findRecordsByIds(executor, 'visits', getIds(versions))),
      ...(await findRecordsByIds(executor, 'tombstones', getIds(versions))),
    ],
    compareVersions,
  );

const mergeVisitPage = async (transaction, versions) => {
  const changes = await findVisitChanges(transaction, versions);
  const visits = getVersions(changes).filter(isVisit);
  const tombstones = getVersions(changes).filter(isTombstone);
  await deleteTombstones(transaction, getIds(visits));
  await upsertVisits(transaction, visits);
  await deleteVisits(transaction, getIds(tombstones));
  await upsertTombstones(transaction, tombstones);
  return changes;
};

const countVisitChanges = changes => {
  const countWhere = (isVisitBefore, isVisitAfter) =>
    changes.filter(
      ({ version, storedVersion }) =>
        isVisit(storedVersion) === isVisitBefore &&
        isVisit(version) === isVisitAfter,
    ).length;
  return {
    added: countWhere(false, true),
    updated: countWhere(true, true),
    deleted: countWhere(true, false),
  };
};

const mergeRollPage = async (transaction, versions) => {
  const changes = selectChanges(
    versions,
    await findRecordsByIds(transaction, 'rollTransactions', getIds(versions)),
    compareRollTransactions,
  );
  await deleteRollTransactions(transaction, getIds(getVersions(changes)));
  await insertRollTransactions(transaction, getVersions(changes));
  return changes;
};

const mergeRolls = async (transaction, rollTransactions, onPage) => {
  const changes = await mergePages(
    rollTransactions.filter(version => !isAdjustment(version)),
    compareRollTransactions,
    onPage,
    page => mergeRollPage(transaction, page),
  );
  // A new credit after the lowest point cannot move it, so the usual batch
  // skips the replay. Another device's adjustment only prompts a replay.
  const lowestPointAt = (await findAdjustment(transaction))?.at ?? -1;
  const needsReplay =
    rollTransactions.some(isAdjustment) ||
    changes.some(
      ({ version, storedVersion }) =>
        storedVersion || version.amount < 0 || version.at <= lowestPointAt,
    );
  return {
    rollTransactions: getVersions(changes),
    isAdjustmentChanged: needsReplay && (await reconcileOverdraft(transaction)),
  };
};

const mergeOwnedItems = async (transaction, ownedItems) => {
  const winners = getVersions(
    selectChanges(
      [...indexWinners(ownedItems, compareVersions, 'itemId').values()],
      await listOwnedItems(transaction),
      compareVersions,
      'itemId',
    ),
  );
  await upsertOwnedItems(transaction, winners);
  return winners;
};

/**
 * Merges a batch, parsed with `recordSchemas`, in one transaction. Returns the
 * records that were written, in the shape of the batch, with `visitCounts`
 * (`{added, updated, deleted}`), `isAdjustmentChanged` and `hasChanges`.
 * `onPage(recordCount)` is awaited after each page, and `beforeCommit` after the
 * last write; an exception from either rolls the merge back.
 */
export const mergeRecords = (
  { database },
  { visits = [], tombstones = [], rollTransactions = [], ownedItems = [] },
  { onPage, beforeCommit } = {},
) =>
  database.runTransaction(async transaction => {
    const visitChanges = await mergePages(
      visits.concat(tombstones),
      compareVersions,
      onPage,
      page => mergeVisitPage(transaction, page),
    );
    const rolls = await mergeRolls(transaction, rollTransactions, onPage);
    const changedItems = await mergeOwnedItems(transaction, ownedItems);
    await beforeCommit?.(transaction);
    return {
      visits: getVersions(visitChanges).filter(isVisit),
      tombstones: getVersions(visitChanges).filter(isTombstone),
      ...rolls,
      ownedItems: changedItems,
      visitCounts: countVisitChanges(visitChanges),
      hasChanges:
        rolls.isAdjustmentChanged ||
        [visitChanges, rolls.rollTransactions, changedItems].some(
          changes => changes.length > 0,
        ),
    };
  });

/** Returns the `visitCounts` that `mergeRecords` would report, without writing. */
export const previewVisitMerge = async (
  { database },
  { visits, tombstones },
  { onPage } = {},
) =>
  countVisitChanges(
    await mergePages(visits.concat(tombstones), compareVersions, onPage, page =>
      findVisitChanges(database, page),
    ),
  );
