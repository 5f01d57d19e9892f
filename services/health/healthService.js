import {
  acknowledgeSampleChanges,
  listChangedSamples,
  markSampleUncertain,
  updateSample,
} from '../../repositories/healthSampleRepository';
import {
  findVisit,
  upsertVisits,
} from '../../repositories/visit/visitRepository';
import { UserError } from '../../utils/errors';
import { runExclusively } from '../../utils/runExclusively';
import { getAutomaticUpdatedAt, getNextUpdatedAt } from '../merge/versionOrder';
import { getSymptom, isSymptomWritten, SYMPTOMS } from './symptoms';

export const listAuthorizedSymptoms = ({ health }) =>
  SYMPTOMS.filter(symptom => health.isAuthorized(symptom));

/** Shows the system's permission sheet once. Returns the authorized symptoms. */
export const requestHealthAccess = async platform => {
  await platform.health.requestWriteAuthorization();
  return listAuthorizedSymptoms(platform);
};

const isSampleCurrent = (sample, visit) =>
  sample.symptom === visit.healthWritten &&
  sample.startedAt === visit.startedAt &&
  sample.durationSec === visit.durationSec;

/** HealthKit replaces a sample with the same `visitId` and a lower `version`. */
const writeSample = async ({ database, health }, visit) => {
  const sample = {
    visitId: visit.id,
    symptom: getSymptom(visit),
    startedAt: visit.startedAt,
    durationSec: visit.durationSec,
  };
  await markSampleUncertain(database, sample);
  await health.saveSample({ ...sample, version: getNextUpdatedAt(visit) });
  await updateSample(database, sample);
};

const saveHealthWritten = (transaction, visit, healthWritten) =>
  upsertVisits(transaction, [
    { ...visit, healthWritten, updatedAt: getAutomaticUpdatedAt(visit) },
  ]);

/** Resets `healthWritten` if the type no longer matches. Returns whether it did. */
const clearStaleSymptom = (database, visitId) =>
  database.runTransaction(async transaction => {
    const visit = await findVisit(transaction, visitId);
    if (!visit || visit.healthWritten === 'none' || isSymptomWritten(visit)) {
      return false;
    }
    await saveHealthWritten(transaction, visit, 'none');
    return true;
  });

/** Leaves the sample marked as changed while a needed permission is missing. */
const reconcileSample = async (platform, sample) => {
  const { database, health } = platform;
  const visit = await findVisit(database, sample.visitId);
  const symptom = visit && isSymptomWritten(visit) ? visit.healthWritten : null;
  if (sample.symptom && sample.symptom !== symptom) {
    if (!health.isAuthorized(sample.symptom)) {
      return;
    }
    await health.deleteSample(sample.symptom, sample.visitId);
    await updateSample(database, { visitId: sample.visitId });
  }
  if (symptom && !isSampleCurrent(sample, visit)) {
    if (!health.isAuthorized(symptom)) {
      return;
    }
    await writeSample(platform, visit);
  }
  await acknowledgeSampleChanges(database, sample);
};

/**
 * Makes Health match `healthWritten` for each changed visit. A rejection, as on
 * a locked phone, leaves the rest for the next call. `onVisitChanged` is called
 * for each visit that it writes.
 */
export const reconcileSamples = (platform, onVisitChanged) =>
  runExclusively(platform.health, async () => {
    for (const sample of await listChangedSamples(platform.database)) {
      if (await clearStaleSymptom(platform.database, sample.visitId)) {
        onVisitChanged?.();
      }
      await reconcileSample(platform, sample);
    }
  });

/**
 * Writes the visit's symptom, then sets `healthWritten`. If the app is killed in
 * between, `reconcileSamples` removes the sample again.
 */
export const addSymptom = (platform, { visitId, symptom }) =>
  runExclusively(platform.health, async () => {
    const { database, health } = platform;
    const visit = await findVisit(database, visitId);
    if (!visit || getSymptom(visit) !== symptom) {
      throw new UserError(
        'visit_changed',
        'This visit has changed, so nothing was added.',
      );
    }
    if (isSymptomWritten(visit)) {
      return;
    }
    for (const authorizedSymptom of listAuthorizedSymptoms(platform)) {
      if (authorizedSymptom !== symptom) {
        await health.deleteSample(authorizedSymptom, visitId);
      }
    }
    await writeSample(platform, visit);
    await database.runTransaction(async transaction => {
      const latestVisit = await findVisit(transaction, visitId);
      if (latestVisit) {
        await saveHealthWritten(transaction, latestVisit, symptom);
      }
    });
  });

/** Removes every sample that the app wrote and is still allowed to remove. */
export const deleteAllSamples = platform =>
  runExclusively(platform.health, async () => {
    for (const symptom of listAuthorizedSymptoms(platform)) {
      await platform.health.deleteAllSamples(symptom);
    }
  });
