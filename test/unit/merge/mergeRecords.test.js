import fc from 'fast-check';
import { readBalance } from '../../../repositories/shop/rollRepository';
import { mergeRecords } from '../../../services/merge/mergeRecords';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import {
  buildRollTransaction,
  createBatchArbitrary,
  dumpRecords,
} from '../../helpers/records';
import { buildVisit, listAllVisits, logVisit } from '../../helpers/visits';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 };
const batchArbitrary = createBatchArbitrary(4);

const createMergedPlatform = async batches => {
  const platform = await createTestPlatform();
  for (const batch of batches) {
    await mergeRecords(platform, batch);
  }
  return platform;
};

const splitIntoSingleRecords = batches =>
  batches.flatMap(batch =>
    Object.entries(batch).flatMap(([name, records]) =>
      records.map(record => ({ [name]: [record] })),
    ),
  );

const joinBatches = batches =>
  Object.fromEntries(
    Object.keys(batches[0]).map(name => [
      name,
      batches.flatMap(batch => batch[name]),
    ]),
  );

describe('visits', () => {
  const visit = buildVisit({ id: 'a', updatedAt: 10, note: 'first' });
  const tombstone = { id: 'a', updatedAt: 10, deletedAt: 10 };
  const editedVisit = { ...visit, updatedAt: 11, note: 'edited' };

  test.each([
    ['a later edit wins', { visits: [editedVisit] }, [editedVisit]],
    [
      'an earlier version loses',
      { visits: [{ ...editedVisit, updatedAt: 9 }] },
      [visit],
    ],
    ['a deletion wins a tie', { tombstones: [tombstone] }, []],
    [
      'an edit after a deletion wins',
      { tombstones: [tombstone], visits: [editedVisit] },
      [editedVisit],
    ],
  ])('%s', async (_, batch, expectedVisits) => {
    const platform = await createMergedPlatform([{ visits: [visit] }, batch]);
    expect(await listAllVisits(platform)).toEqual(expectedVisits);
  });

  test('the result lists only the records that were written', async () => {
    const unchangedVisit = buildVisit({ id: 'b' });
    const newVisit = buildVisit({ id: 'c' });
    const platform = await createMergedPlatform([
      { visits: [visit, unchangedVisit] },
    ]);
    expect(
      await mergeRecords(platform, {
        visits: [unchangedVisit, newVisit],
        tombstones: [tombstone],
      }),
    ).toMatchObject({
      visits: [newVisit],
      tombstones: [tombstone],
      visitCounts: { added: 1, updated: 0, deleted: 1 },
      hasChanges: true,
    });
  });
});

describe('rolls', () => {
  const gift = buildRollTransaction('gift_in', 'g', 50, 1);
  const firstPurchase = buildRollTransaction('purchase', 'cactus', -50, 2);
  const secondPurchase = buildRollTransaction('purchase', 'radio', -40, 3);

  const createLedgerPlatform = (...ledgers) =>
    createMergedPlatform(
      ledgers.map(rollTransactions => ({ rollTransactions })),
    );

  test('an item bought on two devices is paid for once', async () => {
    const { database } = await createLedgerPlatform(
      [gift, firstPurchase],
      [{ ...firstPurchase, amount: -30, at: 1 }],
    );
    expect(await readBalance(database)).toBe(20);
  });

  test('one adjustment brings an overdrawn balance to 0', async () => {
    const { rollTransactions, balance } = await dumpRecords(
      await createLedgerPlatform([gift, firstPurchase], [secondPurchase]),
    );
    expect(balance).toBe(0);
    expect(
      rollTransactions.filter(({ reason }) => reason === 'adjustment'),
    ).toMatchObject([{ amount: 40 }]);
  });

  test('rolls earned after an overdraft survive a replay', async () => {
    const platform = await createLedgerPlatform([firstPurchase]);
    await logVisit(platform);
    await mergeRecords(platform, { rollTransactions: [secondPurchase] });
    expect(await readBalance(platform.database)).toBe(10);
  });

  test('a purchase that arrives before its funding mints nothing', async () => {
    const { database } = await createLedgerPlatform([secondPurchase], [gift]);
    expect(await readBalance(database)).toBe(10);
  });

  test('an incoming adjustment is never credited', async () => {
    const { database } = await createLedgerPlatform([
      gift,
      buildRollTransaction('adjustment', 'overdraft', 500, 2),
    ]);
    expect(await readBalance(database)).toBe(50);
  });

  test('after each merge, the balance equals a replay that stops at 0', () =>
    fc.assert(
      fc.asyncProperty(fc.array(batchArbitrary), async batches => {
        const platform = await createTestPlatform();
        for (const { rollTransactions } of batches) {
          await mergeRecords(platform, { rollTransactions });
          const stored = await dumpRecords(platform);
          const expectedBalance = stored.rollTransactions
            .filter(({ reason }) => reason !== 'adjustment')
            .sort((a, b) => a.at - b.at || b.amount - a.amount)
            .reduce((balance, { amount }) => Math.max(0, balance + amount), 0);
          expect(stored.balance).toBe(expectedBalance);
        }
      }),
      PROPERTY_OPTIONS,
    ));
});

test('the result is independent of order and batching', () => {
  const deliveries = fc
    .array(batchArbitrary, { minLength: 1, maxLength: 3 })
    .chain(batches => {
      const records = splitIntoSingleRecords(batches);
      return fc.tuple(
        fc.constant(batches),
        fc.shuffledSubarray(records, { minLength: records.length }),
      );
    });
  return fc.assert(
    fc.asyncProperty(deliveries, async ([batches, shuffledRecords]) => {
      const expected = await dumpRecords(await createMergedPlatform(batches));
      for (const delivery of [[joinBatches(batches)], shuffledRecords]) {
        expect(await dumpRecords(await createMergedPlatform(delivery))).toEqual(
          expected,
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('merging a batch again changes nothing', () =>
  fc.assert(
    fc.asyncProperty(batchArbitrary, async batch => {
      const platform = await createMergedPlatform([batch]);
      const expected = await dumpRecords(platform);
      expect((await mergeRecords(platform, batch)).hasChanges).toBe(false);
      expect(await dumpRecords(platform)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  ));
