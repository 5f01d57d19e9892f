import fc from 'fast-check';
import { URINE_FLAGS } from '../../constants/urineFlags';
import { FEELINGS, VISIT_KINDS } from '../../constants/visit';
import { listOwnedItems } from '../../repositories/shop/ownedItemRepository';
import { readBalance } from '../../repositories/shop/rollRepository';
import { createRollTransaction } from '../../services/walletService';
import { createFakeLocale } from '../fakes/createFakeLocale';
import { buildVisit } from './visits';

const locale = createFakeLocale({ timeZone: 'UTC' });

export const buildRollTransaction = (reason, refId, amount, at) =>
  createRollTransaction(locale, { reason, refId, amount, at });

/** Returns every stored row that a merge can affect, in a fixed order. */
export const dumpRecords = async ({ database }) => {
  const listRows = table => database.query(`SELECT * FROM ${table} ORDER BY 1`);
  return {
    visits: await listRows('visits'),
    visitDays: await listRows('visit_days'),
    tombstones: await listRows('visit_tombstones'),
    rollTransactions: await listRows('roll_transactions'),
    ownedItems: await listOwnedItems(database),
    balance: await readBalance(database),
  };
};

const pickValue = options =>
  fc.constantFrom(...options.map(({ value }) => value));

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'a "\\\n\r\t,;=é日🧻\u2028\uFEFF\uFFFD'),
  minLength: 1,
  maxLength: 12,
});

// Few distinct values, so that ids collide and times tie.
const timeArbitrary = fc.integer({ min: 1, max: 4 });

/** Batches for `mergeRecords` whose ids come from a pool of `idCount`. */
export const createBatchArbitrary = idCount => {
  const id = fc.integer({ min: 1, max: idCount }).map(index => `id-${index}`);
  const visit = fc
    .record({
      id,
      at: fc
        .date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true })
        .map(date => date.toISOString()),
      utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
      durationSec: fc.integer({ min: 0, max: 10800 }),
      kind: pickValue(VISIT_KINDS),
      urineFlags: fc.uniqueArray(pickValue(URINE_FLAGS), { maxLength: 2 }),
      feeling: fc.option(pickValue(FEELINGS)),
      bloodSeen: fc.boolean(),
      note: textArbitrary.map(text => `.${text}`),
      scrollingApp: fc.option(fc.constantFrom('News', '抖音')),
      isBackfilled: fc.boolean(),
      healthWritten: fc.constantFrom('none', 'constipation', 'diarrhea'),
      updatedAt: timeArbitrary,
    })
    .map(fields =>
      buildVisit({
        ...fields,
        urineFlags: fields.kind === 'stool' ? [] : fields.urineFlags,
      }),
    );
  const rollTransaction = fc
    .tuple(
      fc.constantFrom(['visit', 1], ['gift_in', 1], ['purchase', -1]),
      id,
      fc.integer({ min: 1, max: 50 }),
      timeArbitrary,
    )
    .map(([[reason, sign], refId, amount, at]) =>
      buildRollTransaction(reason, refId, sign * amount, at),
    );
  const version = { updatedAt: timeArbitrary };
  return fc.record({
    visits: fc.array(visit),
    tombstones: fc.array(
      fc.record({ id, ...version, deletedAt: timeArbitrary }),
      { maxLength: 3 },
    ),
    rollTransactions: fc.array(rollTransaction),
    ownedItems: fc.array(
      fc.record({
        itemId: id,
        acquiredAt: timeArbitrary,
        equipped: fc.boolean(),
        ...version,
      }),
    ),
  });
};
