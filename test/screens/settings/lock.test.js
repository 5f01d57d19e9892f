import { act, screen } from '@testing-library/react-native';
import { readSettings } from '../../../repositories/settingsRepository';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import {
  press,
  renderApp,
  setAppState,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { openSettings, toggleSwitch } from './helpers';

silenceWarnings();

const isLocked = () =>
  screen.queryAllByText('Twoply is locked', { includeHiddenElements: true })
    .length > 0;

const launchWithLock = async options => {
  const platform = await createTestPlatform({ settings: { lockOn: true } });
  platform.appLock.setOptions(options);
  return renderApp(platform);
};

const leaveAndReturn = async platform => {
  await setAppState(platform, 'background');
  await setAppState(platform, 'active');
};

const resolvePrompt = async ({ appLock }) => {
  await act(async () => appLock.resolvePrompt(true));
  await waitUntilIdle();
};

test('turning the lock on authenticates and covers the app switcher', async () => {
  const { appLock } = await openSettings();

  await toggleSwitch('Lock with Face ID', true);

  expect(appLock.getStatus()).toMatchObject({
    promptCount: 1,
    isCoverEnabled: true,
  });
  expect(isLocked()).toBe(false);
});

test('a cancelled prompt leaves the lock off', async () => {
  const { appLock, keyValueStore } = await openSettings();
  appLock.setOptions({ outcome: 'cancelled' });

  await toggleSwitch('Lock with Face ID', true);

  expect(readSettings(keyValueStore).lockOn).toBe(false);
});

test('turning the lock off removes its keychain item and the cover', async () => {
  const platform = await launchWithLock({ method: 'touchId' });
  await press('Settings');

  await toggleSwitch('Lock with Touch ID', false);
  await leaveAndReturn(platform);

  expect(platform.appLock.getStatus()).toEqual({
    promptCount: 1,
    hasItem: false,
    isCoverEnabled: false,
  });
});

test('a phone with no passcode is told what the lock needs', async () => {
  const platform = await createTestPlatform();
  platform.appLock.setOptions({ method: null });

  await openSettings(platform);

  expect(screen.getByText(/Set a passcode|a screen lock/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Lock with/)).toBeNull();
});

test('the app is inaccessible at launch until it is unlocked', async () => {
  const { appLock } = await launchWithLock({ outcome: 'cancelled' });
  expect(screen.queryByLabelText('Start')).toBeNull();

  appLock.setOptions({ outcome: 'success' });
  await press('Unlock with Face ID');

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});

test('the cover sets the native property that confines VoiceOver', async () => {
  await launchWithLock({ outcome: 'cancelled' });

  const covers = screen.getAllByLabelText('Twoply is locked');

  expect(covers.some(({ props }) => props.accessibilityViewIsModal)).toBe(true);
});

test('the cover exposes one Unlock button', async () => {
  await launchWithLock({ outcome: 'cancelled' });

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByLabelText('Unlock with Face ID'),
  ]);
});

test('an open sheet is covered on return, with one prompt, and keeps its form', async () => {
  const platform = await launchWithLock();
  await press('Log without timer');
  await press('Stool');
  await press(/^Type 4,/);
  platform.appLock.setOptions({ outcome: 'pending' });

  await leaveAndReturn(platform);
  expect(screen.queryByLabelText(/^Type 4,/)).toBeNull();
  await resolvePrompt(platform);

  expect(platform.appLock.getStatus().promptCount).toBe(2);
  expect(screen.getByLabelText(/^Type 4,/)).toBeChecked();
});

test('an inactive period, as under an iOS permission dialog, does not lock', async () => {
  const platform = await launchWithLock();

  await setAppState(platform, 'inactive');
  await setAppState(platform, 'active');

  expect(platform.appLock.getStatus().promptCount).toBe(1);
  expect(isLocked()).toBe(false);
});

test('a pause that never hid the app, as under an Android dialog, does not prompt', async () => {
  const platform = await launchWithLock({ wasHidden: false });

  await leaveAndReturn(platform);

  expect(platform.appLock.getStatus().promptCount).toBe(1);
  expect(isLocked()).toBe(false);
});

test('such a pause does not unlock a locked app', async () => {
  const platform = await launchWithLock({
    wasHidden: false,
    outcome: 'cancelled',
  });

  await leaveAndReturn(platform);

  expect(isLocked()).toBe(true);
});

test('a prompt that sends the app to the background does not prompt again', async () => {
  const platform = await launchWithLock({ outcome: 'pending' });

  await leaveAndReturn(platform);
  await resolvePrompt(platform);

  expect(platform.appLock.getStatus().promptCount).toBe(1);
  expect(isLocked()).toBe(false);
});

test('leaving the app as the prompt succeeds still locks it', async () => {
  const platform = await launchWithLock({ outcome: 'pending' });

  await setAppState(platform, 'background');
  await resolvePrompt(platform);
  await setAppState(platform, 'active');

  expect(isLocked()).toBe(true);
});

test('a cancelled prompt is not repeated when the app becomes active', async () => {
  const platform = await launchWithLock({ outcome: 'cancelled' });

  await setAppState(platform, 'active');

  expect(platform.appLock.getStatus().promptCount).toBe(1);
});

test('a failed prompt keeps the app locked and explains', async () => {
  await launchWithLock({ outcome: 'failed' });

  expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
});

test('removing the passcode turns the lock off instead of locking the user out', async () => {
  const { keyValueStore } = await launchWithLock({ method: null });

  expect(isLocked()).toBe(false);
  expect(readSettings(keyValueStore).lockOn).toBe(false);
  expect(screen.getByText(/this phone has no passcode/)).toBeOnTheScreen();
});
