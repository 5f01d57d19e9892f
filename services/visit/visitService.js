import { includesStool, includesUrine } from '../../constants/visit';
import { deleteSession } from '../../repositories/visit/sessionRepository';
import {
  deleteTombstones,
  findTombstone,
  upsertTombstones,
} from '../../repositories/visit/tombstoneRepository';
import {
  deleteVisits,
  findVisit,
  upsertVisits,
} from '../../repositories/visit/visitRepository';
import { toLocalDate } from '../../utils/dates';
import { UserError } from '../../utils/errors';
import { getNextUpdatedAt, isSameContent } from '../merge/versionOrder';
import { awardVisit } from '../walletService';
import { isBackfill } from './visitDraft';
import { createVisitFormSchema } from './visitSchema';

/** Validates `fields` and drops the values of a deselected kind. */
const normalizeFields = (fields, initialStartedAt) => {
  const parsed = createVisitFormSchema(initialStartedAt).parse(fields);
  return {
    ...parsed,
    localDate: toLocalDate(parsed.startedAt, parsed.utcOffsetMinutes),
    bristol: includesStool(parsed.kind) ? parsed.bristol : null,
    urineColour: includesUrine(parsed.kind) ? parsed.urineColour : null,
    urineFlags: includesUrine(parsed.kind) ? parsed.urineFlags : [],
    note: parsed.note.trim(),
    scrollingApp: parsed.scrollingApp?.trim() || null,
  };
};

const requireVisit = async (transaction, visitId) => {
  const visit = await findVisit(transaction, visitId);
  if (!visit) {
    throw new UserError('visit_not_found', 'This visit has been deleted.');
  }
  return visit;
};

/**
 * Saves a draft, awards its rolls and closes its session in one transaction.
 * Repeating the call for the same draft gives one visit and one award.
 */
export const saveVisit = (
  { database, locale },
  { draft, fields, savedAt = Date.now() },
) =>
  database.runTransaction(async transaction => {
    const storedVisit = await findVisit(transaction, draft.id);
    const visit = {
      id: draft.id,
      ...normalizeFields(fields, draft.startedAt),
      isBackfilled: isBackfill(draft, fields),
      healthWritten: storedVisit?.healthWritten ?? 'none',
      createdAt: storedVisit?.createdAt ?? savedAt,
      updatedAt: getNextUpdatedAt(storedVisit),
    };
    await upsertVisits(transaction, [visit]);
    const awardedRolls = visit.isBackfilled
      ? 0
      : await awardVisit(transaction, locale, visit.id, savedAt);
    await deleteSession(transaction, draft.id);
    return { visit, awardedRolls };
  });

export const updateVisit = ({ database }, { visitId, fields }) =>
  database.runTransaction(async transaction => {
    const previousVisit = await requireVisit(transaction, visitId);
    const editedVisit = {
      ...previousVisit,
      ...normalizeFields(fields, previousVisit.startedAt),
    };
    // A new version without a change would outrank another device's edit or deletion.
    if (isSameContent(editedVisit, previousVisit)) {
      return { visit: previousVisit, previousVisit };
    }
    const visit = {
      ...editedVisit,
      updatedAt: getNextUpdatedAt(previousVisit),
    };
    await upsertVisits(transaction, [visit]);
    return { visit, previousVisit };
  });

/** Replaces the visit with a tombstone. Returns the visit, for `restoreVisit`. */
export const deleteVisit = ({ database }, visitId) =>
  database.runTransaction(async transaction => {
    const visit = await requireVisit(transaction, visitId);
    const updatedAt = getNextUpdatedAt(visit);
    await deleteVisits(transaction, [visitId]);
    await upsertTombstones(transaction, [
      { id: visitId, updatedAt, deletedAt: Date.now() },
    ]);
    return visit;
  });

/** Undoes `deleteVisit` with a version that is newer than the tombstone. */
export const restoreVisit = ({ database }, deletedVisit) =>
  database.runTransaction(async transaction => {
    // A sync may have brought it back with another device's later edit.
    const storedVisit = await findVisit(transaction, deletedVisit.id);
    if (storedVisit) {
      return storedVisit;
    }
    const tombstone = await findTombstone(transaction, deletedVisit.id);
    const visit = {
      ...deletedVisit,
      updatedAt: getNextUpdatedAt(tombstone ?? deletedVisit),
    };
    await deleteTombstones(transaction, [visit.id]);
    await upsertVisits(transaction, [visit]);
    return visit;
  });
