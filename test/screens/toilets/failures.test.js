import { act, screen } from '@testing-library/react-native';
import { MS_PER_HOUR } from '../../../utils/dates';
import { SYSTEM_SETTINGS_URL } from '../../fakes/createFakeLinking';
import {
  killApp,
  press,
  setAppState,
  waitUntilIdle,
} from '../../helpers/renderApp';
import {
  createToilet,
  createToiletPlatform,
  getListedNames,
  getToiletRequests,
  openToiletsScreen,
  OSAKA,
  panMap,
} from './helpers';

let platform;

beforeEach(async () => {
  platform = await createToiletPlatform([
    createToilet('Station', 260),
    createToilet('Umeda', 100, {}, OSAKA),
  ]);
});

describe('with location denied', () => {
  beforeEach(async () => {
    platform.location.setState({ status: 'denied' });
    await openToiletsScreen(platform);
  });

  test('Acceptance check 12: the explanation and the Settings link show', async () => {
    expect(
      screen.getByText(/needs your location to find toilets/),
    ).toBeOnTheScreen();

    await press('Open Settings');

    expect(platform.linking.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  test('the map can be searched by panning', async () => {
    expect(getToiletRequests(platform)).toEqual([]);

    await panMap(OSAKA);
    await press('Search this area');

    expect(
      screen.getByLabelText('Umeda, 100 m from the search centre'),
    ).toBeOnTheScreen();
  });

  test('searches on return from Settings once access is granted', async () => {
    await setAppState(platform, 'background');
    platform.location.setState({ status: 'found' });
    await setAppState(platform, 'active');

    expect(getListedNames()).toEqual(['Station']);
    expect(screen.queryByText('Location access is off')).toBeNull();
  });

  test('does not prompt again on return to the app', async () => {
    await setAppState(platform, 'background');
    await setAppState(platform, 'active');

    expect(platform.location.promptCount).toBe(1);
  });
});

test('links to the location switch when services are off', async () => {
  platform.location.setState({ status: 'servicesOff' });
  await openToiletsScreen(platform);

  await press('Open Settings');

  expect(platform.location.serviceSettingsOpenCount).toBe(1);
});

test('says that nothing is cached when offline, and searches on reconnect', async () => {
  platform.network.setOnline(false);
  await openToiletsScreen(platform);
  expect(screen.getByText('Offline — no toilets cached')).toBeOnTheScreen();

  await act(async () => platform.network.setOnline(true));
  await waitUntilIdle();

  expect(getListedNames()).toEqual(['Station']);
});

test('shows the cache with its age when offline after a restart', async () => {
  await openToiletsScreen(platform);
  killApp();
  jest.setSystemTime(Date.now() + 3.5 * MS_PER_HOUR);
  platform.network.setOnline(false);

  await openToiletsScreen(platform);

  expect(getListedNames()).toEqual(['Station']);
  expect(
    screen.getByText('Showing your last search, saved 3 h ago.'),
  ).toBeOnTheScreen();
});

test('a server error can be retried', async () => {
  platform.http.injectFaults(() => ({ response: { status: 500 } }));
  await openToiletsScreen(platform);
  expect(screen.getByText('Toilets couldn’t be loaded')).toBeOnTheScreen();
  platform.http.clearFaults();

  await press('Try again');

  expect(getListedNames()).toEqual(['Station']);
});
