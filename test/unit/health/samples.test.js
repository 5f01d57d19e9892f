import { findVisit } from '../../../repositories/visit/visitRepository';
import {
  addSymptom,
  reconcileSamples,
  requestHealthAccess,
} from '../../../services/health/healthService';
import {
  getSymptom,
  needsHealthPrompt,
  SYMPTOMS,
} from '../../../services/health/symptoms';
import { mergeRecords } from '../../../services/merge/mergeRecords';
import {
  deleteVisit,
  restoreVisit,
} from '../../../services/visit/visitService';
import { createFakeHealth } from '../../fakes/health/createFakeHealth';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { editVisit } from '../../helpers/sync';
import { buildVisit, logVisit } from '../../helpers/visits';

let platform, visit;

const readVisit = () => findVisit(platform.database, visit.id);

const addDiarrhea = (visitId = visit.id) =>
  addSymptom(platform, { visitId, symptom: 'diarrhea' });

const reconcileAndList = async () => {
  await reconcileSamples(platform);
  return platform.health.listSamples();
};

beforeEach(async () => {
  platform = await createTestPlatform({ health: createFakeHealth() });
  ({ visit } = await logVisit(platform, { bristol: 6, durationSec: 120 }));
  await requestHealthAccess(platform);
  await addDiarrhea();
  await reconcileSamples(platform);
});

test('types 1 and 2 are constipation, and 6 and 7 are diarrhea', () => {
  expect(
    [null, 1, 2, 3, 4, 5, 6, 7].map(bristol => getSymptom({ bristol })),
  ).toEqual([
    null,
    'constipation',
    'constipation',
    null,
    null,
    null,
    'diarrhea',
    'diarrhea',
  ]);
});

test.each([
  [4, 6, true],
  [1, 6, true],
  [6, 7, false],
  [6, 4, false],
])('an edit from type %d to %d prompts: %s', (before, after, expected) => {
  expect(
    needsHealthPrompt({
      visit: buildVisit({ bristol: after }),
      previousVisit: buildVisit({ bristol: before }),
    }),
  ).toBe(expected);
});

test('a repeated Add and an edited note write nothing more', async () => {
  const saveSample = jest.spyOn(platform.health, 'saveSample');
  await addDiarrhea();
  await editVisit(platform, visit, { note: 'Edited', bristol: 7 });

  expect(await reconcileAndList()).toHaveLength(1);
  expect(saveSample).not.toHaveBeenCalled();
});

test('an edited start moves the one sample', async () => {
  const startedAt = visit.startedAt - 3600000;
  await editVisit(platform, visit, { startedAt });

  expect(await reconcileAndList()).toMatchObject([
    { symptom: 'diarrhea', startMs: startedAt, endMs: startedAt + 120000 },
  ]);
});

test.each([{ bristol: 4 }, { bristol: 1 }, { kind: 'urine', urineColour: 2 }])(
  'changing to %j removes the sample and clears healthWritten',
  async changes => {
    await editVisit(platform, visit, changes);

    expect(await reconcileAndList()).toEqual([]);
    expect((await readVisit()).healthWritten).toBe('none');
  },
);

test('Undo of a deletion writes the sample again', async () => {
  const deletedVisit = await deleteVisit(platform, visit.id);
  expect(await reconcileAndList()).toEqual([]);
  await restoreVisit(platform, deletedVisit);

  expect(await reconcileAndList()).toHaveLength(1);
  expect((await readVisit()).healthWritten).toBe('diarrhea');
});

test('a merged deletion removes only that visit’s sample', async () => {
  const { visit: otherVisit } = await logVisit(platform, { bristol: 7 });
  await addDiarrhea(otherVisit.id);
  const deletedAt = Date.now() + 1000;
  await mergeRecords(platform, {
    tombstones: [{ id: visit.id, updatedAt: deletedAt, deletedAt }],
  });

  expect(await reconcileAndList()).toMatchObject([
    { syncIdentifier: `diarrhea:${otherVisit.id}` },
  ]);
});

test('a restored visit is not written, but its sample can be removed', async () => {
  const visits = [await readVisit()];
  platform = await createTestPlatform({ health: platform.health });
  const saveSample = jest.spyOn(platform.health, 'saveSample');
  await mergeRecords(platform, { visits });
  await reconcileSamples(platform);
  await deleteVisit(platform, visit.id);

  expect(await reconcileAndList()).toEqual([]);
  expect(saveSample).not.toHaveBeenCalled();
});

test('a removal waits while access is revoked', async () => {
  platform.health.setAllowedSymptoms([]);
  await deleteVisit(platform, visit.id);
  expect(await reconcileAndList()).toHaveLength(1);
  platform.health.setAllowedSymptoms(SYMPTOMS);

  expect(await reconcileAndList()).toEqual([]);
});

test('a sample whose healthWritten was never stored is removed', async () => {
  const { visit: otherVisit } = await logVisit(platform, { bristol: 7 });
  platform.database.failWhen(sql => sql.includes('INSERT INTO visits'));
  await expect(addDiarrhea(otherVisit.id)).rejects.toThrow('Simulated');
  platform.database.stopFailing();

  expect(await reconcileAndList()).toMatchObject([
    { syncIdentifier: `diarrhea:${visit.id}` },
  ]);
});

test('Add is refused for a visit that has been deleted', async () => {
  await deleteVisit(platform, visit.id);

  await expect(addDiarrhea()).rejects.toMatchObject({ code: 'visit_changed' });
});
