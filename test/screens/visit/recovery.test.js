import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { press, renderApp, setAppState } from '../../helpers/renderApp';
import { logVisit } from '../../helpers/visits';

const RECOVERY_TITLE = 'Your records couldn’t be opened';

silenceWarnings();

test('an unreadable database shows the recovery screen and is left unchanged', async () => {
  const platform = await createTestPlatform();
  await logVisit(platform);
  const originalFile = platform.database.exportFile();
  platform.database.failWhen(() => true);

  await renderApp(platform);

  expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  expect(platform.database.exportFile()).toEqual(originalFile);
});

test('corrupt settings show the recovery screen and are not overwritten', async () => {
  const platform = await createTestPlatform();
  platform.keyValueStore.setString('settings', '{"longSit');

  await renderApp(platform);

  expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  expect(platform.keyValueStore.getEntries()).toEqual({
    settings: '{"longSit',
  });
});

test('a database from a newer version asks for an update', async () => {
  const platform = await createTestPlatform();
  await platform.database.query('PRAGMA user_version = 999');

  await renderApp(platform);

  expect(screen.getByText(/newer version of Twoply/)).toBeOnTheScreen();
});

test('Try again opens the records once storage is readable', async () => {
  const platform = await createTestPlatform();
  await logVisit(platform);
  platform.database.failWhen(() => true);
  await renderApp(platform);

  platform.database.stopFailing();
  await press('Try again');

  expect(screen.getByLabelText('10 rolls')).toBeOnTheScreen();
});

test('returning to the app leaves the recovery screen without a tap', async () => {
  const platform = await createTestPlatform();
  platform.appState.setState('background');
  platform.database.failWhen(() => true);
  await renderApp(platform);

  platform.database.stopFailing();
  await setAppState(platform, 'active');

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});
