import { SHOP_ITEMS } from '../../../constants/shopItems';
import { upsertOwnedItems } from '../../../repositories/shop/ownedItemRepository';
import {
  deleteRollHold,
  insertRollHold,
  readBalance,
} from '../../../repositories/shop/rollRepository';
import { resolveEquippedItems } from '../../../services/shop/equippedItems';
import {
  loadOwnedItems,
  purchaseItem,
  setItemEquipped,
} from '../../../services/shop/shopService';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { grantRolls } from '../../helpers/rolls';

let platform;

const buyItem = (itemId, isMember = false) =>
  purchaseItem(platform, { itemId, isMember });
const equipItem = (itemId, isMember = false) =>
  setItemEquipped(platform, { itemId, equipped: true, isMember });
const loadEquippedItems = async (isMember = false) =>
  resolveEquippedItems(await loadOwnedItems(platform), isMember);

beforeEach(async () => {
  platform = await createTestPlatform();
});

test('item ids are unique across types', () => {
  expect(new Set(SHOP_ITEMS.map(item => item.id)).size).toBe(SHOP_ITEMS.length);
});

describe('paying', () => {
  beforeEach(() => grantRolls(platform, 100));

  test('two concurrent purchases of one item are charged once', async () => {
    await Promise.all([buyItem('cactus'), buyItem('cactus')]);

    expect(await readBalance(platform.database)).toBe(50);
  });

  test('concurrent purchases cannot spend the same rolls', async () => {
    await Promise.allSettled([buyItem('candle'), buyItem('cactus')]);

    expect(await readBalance(platform.database)).toBe(20);
  });

  test('a failed write of the item rolls back the payment', async () => {
    platform.database.failWhen(sql => sql.includes('INSERT INTO owned_items'));

    await expect(buyItem('cactus')).rejects.toThrow('disk');

    expect(await readBalance(platform.database)).toBe(100);
  });

  test('an item whose payment is already stored is not charged again', async () => {
    await buyItem('candle');
    await platform.database.query('DELETE FROM owned_items');

    await buyItem('candle');

    expect(await readBalance(platform.database)).toBe(20);
    expect((await loadEquippedItems()).decorationIds).toEqual(['candle']);
  });

  test('held rolls cannot be spent, and the refusal says why', async () => {
    await insertRollHold(platform.database, { id: 'gift', amount: 21 });

    await expect(buyItem('candle')).rejects.toThrow(
      'You need 1 more roll. Gifts that are still being sent are holding 21 of yours.',
    );
  });

  test('a released hold can be spent', async () => {
    await insertRollHold(platform.database, { id: 'gift', amount: 50 });
    await deleteRollHold(platform.database, 'gift');

    await buyItem('candle');

    expect(await readBalance(platform.database)).toBe(20);
  });
});

describe('equipping', () => {
  beforeEach(() => grantRolls(platform, 9000));

  test('a companion replaces the previous one, and decorations accumulate', async () => {
    for (const itemId of ['potto', 'cactus', 'onsen', 'bunny', 'candle']) {
      await buyItem(itemId);
    }

    expect(await loadEquippedItems()).toEqual({
      companionId: 'bunny',
      roomId: 'onsen',
      decorationIds: ['cactus', 'candle'],
    });
  });

  test('the default companion can be equipped again', async () => {
    await buyItem('bunny');

    await equipItem('ply');

    expect((await loadEquippedItems()).companionId).toBe('ply');
  });

  test('an item that is not owned cannot be equipped', async () => {
    await expect(equipItem('bunny')).rejects.toMatchObject({
      code: 'item_not_owned',
    });
  });

  test('a non-member cannot buy a member item', async () => {
    await expect(buyItem('royal')).rejects.toMatchObject({
      code: 'membership_required',
    });
  });

  test('a lapsed member cannot equip an owned member item', async () => {
    await buyItem('royal', true);

    await expect(equipItem('royal')).rejects.toMatchObject({
      code: 'membership_required',
    });
  });

  test('a lapse restores the defaults and keeps the other decorations', async () => {
    for (const itemId of ['bunny', 'royal', 'hotel', 'discoBall', 'cactus']) {
      await buyItem(itemId, true);
    }

    expect(await loadEquippedItems(false)).toEqual({
      companionId: 'ply',
      roomId: 'classic',
      decorationIds: ['cactus'],
    });
  });
});

describe('after a merge', () => {
  const storeEquippedItems = updatedAtById =>
    upsertOwnedItems(
      platform.database,
      Object.entries(updatedAtById).map(([itemId, updatedAt]) => ({
        itemId,
        acquiredAt: 0,
        equipped: true,
        updatedAt,
      })),
    );

  test('the latest of several equipped companions wins', async () => {
    await storeEquippedItems({ bunny: 1, potto: 3, winter: 2 });

    expect((await loadEquippedItems()).companionId).toBe('potto');
  });

  test('an item from a newer version is ignored', async () => {
    await storeEquippedItems({ bunny: 1, unreleasedItem: 2 });

    expect((await loadEquippedItems()).companionId).toBe('bunny');
  });

  test('a change is stamped later than items from a clock that runs ahead', async () => {
    const futureTime = Date.now() + 60000;
    await storeEquippedItems({ bunny: futureTime });

    await equipItem('ply');

    expect(await loadOwnedItems(platform)).toMatchObject([
      { itemId: 'bunny', equipped: false, updatedAt: futureTime + 100 },
      { itemId: 'ply', equipped: true, updatedAt: futureTime + 100 },
    ]);
  });
});
