import { act, screen } from '@testing-library/react-native';
import { cacheEntitlement } from '../../../services/membership/membershipService';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { grantMembership } from '../../helpers/membership';
import {
  killApp,
  press,
  renderApp,
  setAppState,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { openSettings } from '../settings/helpers';

silenceWarnings();

const chooseBunnyAsMember = async () => {
  const platform = await createTestPlatform();
  grantMembership(platform);
  await openSettings(platform);
  await press('Bunny icon');
  return platform;
};

const lapseMembership = async platform => {
  await act(async () => platform.billing.lapseEntitlement());
  await waitUntilIdle();
};

test('a locked icon opens Membership and changes nothing', async () => {
  const platform = await openSettings();
  await press('Royal icon, members only');
  expect(screen.getByText('Full insights')).toBeOnTheScreen();
  expect(platform.appIcon.appliedIconIds).toEqual([]);
});

test('a member’s choice is applied once, also across a restart', async () => {
  const platform = await chooseBunnyAsMember();
  killApp();
  await openSettings(platform);
  expect(screen.getByLabelText('Bunny icon')).toBeChecked();
  expect(platform.appIcon.appliedIconIds).toEqual(['bunny']);
});

test('a lapse reverts the icon', async () => {
  const platform = await chooseBunnyAsMember();
  await lapseMembership(platform);
  expect(await platform.appIcon.getIconId()).toBe('default');
  expect(screen.getByLabelText('Ply icon')).toBeChecked();
});

test('a lapse in the background reverts the icon on return', async () => {
  const platform = await chooseBunnyAsMember();
  await setAppState(platform, 'background');
  await lapseMembership(platform);
  expect(await platform.appIcon.getIconId()).toBe('bunny');
  await setAppState(platform, 'active');
  expect(await platform.appIcon.getIconId()).toBe('default');
});

test('a renewal while the app was closed does not change the icon', async () => {
  const platform = await chooseBunnyAsMember();
  killApp();
  const { entitlement } = platform.billing.getState();
  cacheEntitlement(platform, { ...entitlement, expiresAt: Date.now() - 1 });
  await renderApp(platform);
  expect(platform.appIcon.appliedIconIds).toEqual(['bunny']);
});

test('a failed change is reported and keeps the previous choice', async () => {
  const platform = await chooseBunnyAsMember();
  platform.appIcon.setFailing(true);
  await press('Mushi icon');
  expect(screen.getByText(/icon couldn’t be changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bunny icon')).toBeChecked();
});

test('deleting all data reverts the icon', async () => {
  const platform = await chooseBunnyAsMember();
  await press('Delete all data and reset');
  await press('Delete everything');
  expect(await platform.appIcon.getIconId()).toBe('default');
});
