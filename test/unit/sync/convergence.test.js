import fc from 'fast-check';
import { SHOP_ITEMS } from '../../../constants/shopItems';
import { readBalance } from '../../../repositories/shop/rollRepository';
import { purchaseItem } from '../../../services/shop/shopService';
import {
  hasQueuedRecords,
  syncRecords,
} from '../../../services/sync/syncService';
import { deleteVisit } from '../../../services/visit/visitService';
import { createNativeError } from '../../fakes/createNativeError';
import { dumpRecords } from '../../helpers/records';
import { grantRolls } from '../../helpers/rolls';
import {
  createLinkedDevices,
  editVisit,
  syncDevices,
} from '../../helpers/sync';
import { listAllVisits, logVisit } from '../../helpers/visits';

const STARTING_ROLLS = 500;
const ITEMS = SHOP_ITEMS.filter(
  ({ priceRolls, memberOnly }) =>
    !memberOnly && priceRolls > 0 && priceRolls <= STARTING_ROLLS,
);

const pickVisit = async (device, index) => {
  const visits = await listAllVisits(device);
  return visits[index % visits.length];
};

const ignoreCode = expectedCode => error => {
  if (error.code !== expectedCode) {
    throw error;
  }
};

// `model.notes` maps a visit's id to its latest note, or to null once deleted.
const OPERATIONS = {
  log: async ({ device, model }) => {
    model.notes.set((await logVisit(device)).visit.id, '');
  },
  edit: async ({ device, model, index }) => {
    const visit = await pickVisit(device, index);
    if (visit) {
      const note = `Edited at ${Date.now()}`;
      await editVisit(device, visit, { note });
      model.notes.set(visit.id, note);
    }
  },
  delete: async ({ device, model, index }) => {
    const visit = await pickVisit(device, index);
    if (visit) {
      await deleteVisit(device, visit.id);
      model.notes.set(visit.id, null);
    }
  },
  spend: ({ device, model, index }) => {
    const itemId = ITEMS[index % ITEMS.length].id;
    return purchaseItem(device, { itemId }).then(
      () => model.itemIds.add(itemId),
      ignoreCode('insufficient_rolls'),
    );
  },
  sync: ({ device }) => syncRecords(device),
  syncUntilOffline: async ({ device }) => {
    device.cloudKit.interceptOnce('saveRecords', () => {
      throw createNativeError('offline');
    });
    await syncRecords(device).catch(ignoreCode('offline'));
    device.cloudKit.interceptOnce(null);
  },
  syncTogether: ({ devices }) =>
    Promise.all(devices.map(device => syncRecords(device))),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS), 'edit', 'spend'),
  deviceIndex: fc.nat(1),
  index: fc.nat(20),
});

const runScenario = async steps => {
  const { first, second } = await createLinkedDevices({ pageSize: 3 });
  const devices = [first, second];
  const model = { notes: new Map(), itemIds: new Set() };
  await grantRolls(first, STARTING_ROLLS);
  for (let count = 0; count < 3; count++) {
    jest.advanceTimersByTime(1000);
    await OPERATIONS.log({ device: first, model });
  }
  await syncDevices(first, second);

  for (const { operation, deviceIndex, index } of steps) {
    jest.advanceTimersByTime(1000);
    const device = devices[deviceIndex];
    await OPERATIONS[operation]({ device, devices, model, index });
    expect(await readBalance(device.database)).toBeGreaterThanOrEqual(0);
  }
  await syncDevices(first, second, first);

  const records = await dumpRecords(first);
  expect(await dumpRecords(second)).toEqual(records);
  expect(new Map(records.visits.map(({ id, note }) => [id, note]))).toEqual(
    new Map([...model.notes].filter(([, note]) => note !== null)),
  );
  expect(new Set(records.ownedItems.map(({ itemId }) => itemId))).toEqual(
    model.itemIds,
  );
  expect(records.balance).toBeGreaterThanOrEqual(0);
  expect(await hasQueuedRecords(first)).toBe(false);
  expect(await hasQueuedRecords(second)).toBe(false);
};

test('two devices that edit, delete and spend offline converge on the latest action', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 8, maxLength: 25 }),
      runScenario,
    ),
    { seed: 7, numRuns: 60 },
  );
}, 60000);
