import { screen } from '@testing-library/react-native';
import { readSettings } from '../../../repositories/settingsRepository';
import { DEFAULT_SETTINGS } from '../../../constants/settings';
import { silenceWarnings } from '../../helpers/logging';
import { press } from '../../helpers/renderApp';
import { listAllVisits, logVisits } from '../../helpers/visits';
import { createNotifyingPlatform, openSettings } from './helpers';

silenceWarnings();

const openConfirmation = async () => {
  const platform = await createNotifyingPlatform({
    remindMissedDay: true,
    lockOn: true,
  });
  await logVisits(platform, 2);
  await platform.secureStore.setItem('example', 'secret');
  await openSettings(platform);
  await press('Delete all data and reset');
  return platform;
};

test('the confirmation mentions the subscription, and cancelling deletes nothing', async () => {
  const platform = await openConfirmation();
  expect(screen.getByText(/doesn’t cancel a membership/)).toBeOnTheScreen();

  await press('Cancel');

  expect(await listAllVisits(platform)).toHaveLength(2);
});

test('deleting wipes every store, cancels notifications and shows onboarding', async () => {
  const platform = await openConfirmation();
  platform.keyValueStore.setString('example', 'value');

  await press('Delete everything');

  expect(screen.getByText('Welcome to Twoply')).toBeOnTheScreen();
  expect(await listAllVisits(platform)).toEqual([]);
  expect(readSettings(platform.keyValueStore)).toEqual(DEFAULT_SETTINGS);
  expect(platform.keyValueStore.getString('example')).toBeNull();
  expect(await platform.secureStore.getItem('example')).toBeNull();
  expect(platform.notifications.listScheduled()).toEqual([]);
  expect(platform.appLock.getStatus()).toMatchObject({
    hasItem: false,
    isCoverEnabled: false,
  });
});

test('no cached record or balance is shown after onboarding again', async () => {
  await openConfirmation();
  await press('Delete everything');

  await press('Next');
  await press('Next');
  await press('Get started');
  await press('History');

  expect(screen.getByText(/No visits yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('0 rolls')).toBeOnTheScreen();
});

test('a failure part-way is shown, and a retry finishes', async () => {
  const platform = await openConfirmation();
  platform.secureStore.failWhen(methodName => methodName === 'clear');
  await press('Delete everything');
  expect(screen.getByText(/Not everything could be deleted/)).toBeOnTheScreen();

  platform.secureStore.stopFailing();
  await press('Delete everything');

  expect(screen.getByText('Welcome to Twoply')).toBeOnTheScreen();
  expect(await platform.secureStore.getItem('example')).toBeNull();
});

test('the app stays usable when the user gives up after a failure', async () => {
  const platform = await openConfirmation();
  platform.secureStore.failWhen(methodName => methodName === 'clear');
  await press('Delete everything');

  await press('Cancel');
  await press('Back');
  await press('Start');

  expect(screen.getByLabelText('Finish')).toBeOnTheScreen();
});

test('a profile that cannot be deleted is named before and after the wipe', async () => {
  const platform = await openConfirmation();
  platform.secureStore.failWhen((_, name) => name === 'social.identity');

  await press('Delete everything');
  expect(
    screen.getByText(/delete your profile on our server. Try again/),
  ).toBeOnTheScreen();
  expect(await listAllVisits(platform)).toHaveLength(2);

  await press('Delete everything');
  expect(screen.getByText(/is wiped, but .* your profile/)).toBeOnTheScreen();
  expect(await listAllVisits(platform)).toEqual([]);
});
