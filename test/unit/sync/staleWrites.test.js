import { readBalance } from '../../../repositories/shop/rollRepository';
import {
  addSymptom,
  requestHealthAccess,
} from '../../../services/health/healthService';
import { mergeRecords } from '../../../services/merge/mergeRecords';
import {
  deleteVisit,
  restoreVisit,
} from '../../../services/visit/visitService';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../utils/dates';
import { createFakeHealth } from '../../fakes/health/createFakeHealth';
import { buildRollTransaction } from '../../helpers/records';
import {
  createLinkedDevices,
  editVisit,
  syncDevices,
} from '../../helpers/sync';
import { listAllVisits, logVisit } from '../../helpers/visits';

let first, second, visit;

const moveClock = durationMs => jest.setSystemTime(Date.now() + durationMs);

const syncAndListNotes = async () => {
  await syncDevices(first, second, first);
  return (await listAllVisits(first)).map(({ note }) => note);
};

const addToHealth = async device => {
  const platform = { ...device, health: createFakeHealth() };
  await requestHealthAccess(platform);
  await addSymptom(platform, { visitId: visit.id, symptom: 'diarrhea' });
};

beforeEach(async () => {
  ({ first, second } = await createLinkedDevices());
  ({ visit } = await logVisit(first, { bristol: 6 }));
  await syncDevices(first, second);
  moveClock(MS_PER_MINUTE);
});

describe.each([
  ['adding to Health', addToHealth],
  ['saving without a change', device => editVisit(device, visit, {})],
])('%s on a device that is out of date', (_, writeVisit) => {
  test('does not bring a deleted visit back', async () => {
    await deleteVisit(first, visit.id);
    moveClock(MS_PER_MINUTE);
    await writeVisit(second);

    expect(await syncAndListNotes()).toEqual([]);
  });

  test('does not overwrite an edit, even one made with a slow clock', async () => {
    moveClock(-MS_PER_HOUR);
    await editVisit(first, visit, { note: 'Edited' });
    moveClock(2 * MS_PER_HOUR);
    await writeVisit(second);

    expect(await syncAndListNotes()).toEqual(['Edited']);
  });
});

test('Undo keeps a later edit that has already brought the visit back', async () => {
  await deleteVisit(first, visit.id);
  moveClock(MS_PER_MINUTE);
  await editVisit(second, visit, { note: 'Edited' });
  await syncDevices(second, first);
  moveClock(MS_PER_MINUTE);
  await restoreVisit(first, visit);

  expect(await syncAndListNotes()).toEqual(['Edited']);
});

test('an award dated before an overdraft gives both devices one balance', async () => {
  const at = Date.now() + MS_PER_HOUR;
  await mergeRecords(first, {
    rollTransactions: [buildRollTransaction('purchase', 'item', -50, at)],
  });
  await syncDevices(first, second);
  await logVisit(first);
  await syncDevices(first, second);

  expect(await readBalance(first.database)).toBe(
    await readBalance(second.database),
  );
});
