import { act, fireEvent, screen } from '@testing-library/react-native';
import { readBalance } from '../../../repositories/shop/rollRepository';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { grantMembership } from '../../helpers/membership';
import {
  killApp,
  press,
  renderApp,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { grantRolls } from '../../helpers/rolls';

silenceWarnings();

const openShop = async ({ balance, isMember = false }) => {
  const platform = await createTestPlatform();
  await grantRolls(platform, balance);
  if (isMember) {
    grantMembership(platform);
  }
  await renderApp(platform);
  await press('Shop');
  return platform;
};

const buyItem = async name => {
  await press(new RegExp(`^${name}, `));
  await press(new RegExp(`^Buy ${name}`));
};

test('Acceptance check 7: a 50-roll decoration is refused at a balance of 30', async () => {
  const platform = await openShop({ balance: 30 });
  await press('Decorations');

  await buyItem('Cactus');

  expect(screen.getByText(/need 20 more/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Cactus, 50 rolls')).toBeOnTheScreen();
  expect(await readBalance(platform.database)).toBe(30);
});

test('selecting an item previews it without buying or equipping it', async () => {
  await openShop({ balance: 300 });

  await press('Bunny, 250 rolls');

  const preview = screen.getByLabelText('Preview of your bathroom with Bunny');
  expect(preview.findAllByProps({ companionId: 'bunny' })).not.toEqual([]);
  expect(screen.getByLabelText('Ply, Equipped')).toBeOnTheScreen();
});

test('a double tap buys once and leaves the item equipped', async () => {
  await openShop({ balance: 120 });
  await press('Decorations');
  const buyButton = screen.getByLabelText('Buy Cactus for 50 rolls');

  fireEvent.press(buyButton);
  fireEvent.press(buyButton);
  await waitUntilIdle();

  expect(screen.getByLabelText('70 rolls')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cactus, Equipped')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove Cactus')).toBeNull();
});

test('a removed decoration stays owned', async () => {
  await openShop({ balance: 50 });
  await press('Decorations');
  await buyItem('Cactus');

  await press('Cactus, Equipped');
  await press('Remove Cactus');

  expect(screen.getByLabelText('Cactus, Owned')).toBeOnTheScreen();
});

test('purchases and the equipped companion survive a restart', async () => {
  const platform = await openShop({ balance: 750 });
  await buyItem('Bunny');
  await buyItem('Potto');
  await press('Bunny, Owned');
  await press('Equip Bunny');

  killApp();
  await renderApp(platform);
  await press('Shop');

  expect(screen.getByLabelText('Bunny, Equipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Potto, Owned')).toBeOnTheScreen();
});

test('a failed write says so and sells nothing', async () => {
  const platform = await openShop({ balance: 250 });
  platform.database.failWhen(sql => sql.includes('INSERT INTO owned_items'));

  await buyItem('Bunny');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bunny, 250 rolls')).toBeOnTheScreen();
});

test('a member item leads a non-member through Membership and back to Buy', async () => {
  await openShop({ balance: 0 });
  await press(/^Royal, /);

  await press('Become a member');
  await press(/^Subscribe/);
  await press('Continue');

  expect(screen.getByLabelText(/^Buy Royal/)).toBeOnTheScreen();
});

test('after a lapse a member item stays owned, and the default returns until the user rejoins', async () => {
  const platform = await openShop({ balance: 1000, isMember: true });
  await buyItem('Royal');

  await act(async () => platform.billing.lapseEntitlement());
  expect(screen.getByLabelText('Royal, Owned, members only')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ply, Equipped')).toBeOnTheScreen();

  await act(async () => platform.billing.grantEntitlement());
  expect(screen.getByLabelText(/^Royal, Equipped/)).toBeOnTheScreen();
});
