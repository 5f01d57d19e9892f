import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeLocale } from '../../fakes/createFakeLocale';
import { press } from '../../helpers/renderApp';
import {
  createToilet,
  createToiletPlatform,
  getListedNames,
  getToiletRequests,
  openToiletsScreen,
  OSAKA,
  panMap,
} from './helpers';

const PARK = createToilet('Park', 900, { approximate: true });
const STATION = createToilet('Station', 260, {
  accessible: true,
  fee: false,
  openingHours: '06:00-23:00',
});

const openWithToilets = async (toilets, options) => {
  const platform = await createToiletPlatform(toilets, options);
  await openToiletsScreen(platform);
  return platform;
};

test('lists toilets by distance with only the known attributes', async () => {
  await openWithToilets([PARK, STATION]);

  expect(getListedNames()).toEqual(['Station', 'Park']);
  expect(
    screen.getByLabelText(
      'Station, 260 m · 4 min walk, Accessible, Free, 06:00-23:00',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Park, 900 m · 14 min walk, Approximate'),
  ).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('uses imperial units where the phone does', async () => {
  await openWithToilets([PARK], {
    locale: createFakeLocale({ usesMetricSystem: false }),
  });

  expect(screen.getByText('0.6 mi · 14 min walk')).toBeOnTheScreen();
});

test('sends a rounded position and no token', async () => {
  const [request] = getToiletRequests(await openWithToilets([STATION]));

  expect(request.query).toEqual({ lat: 35.681, lon: 139.767, radius: 2000 });
  expect(request.headers).not.toHaveProperty('Authorization');
});

test('a pin opens directions in the system maps app', async () => {
  const { linking } = await openWithToilets([STATION]);

  await press('Station pin. Opens directions');

  expect(linking.openedUrls).toEqual([
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=35.683578,139.767130&dirflg=w',
      android: 'geo:35.683578,139.767130?q=35.683578,139.767130(Station)',
    }),
  ]);
});

test('reports a maps app that cannot be opened', async () => {
  const { linking } = await openWithToilets([STATION]);
  linking.openUrl = () => Promise.reject(new Error('No activity found'));

  await press('Directions to Station, 260 m');

  expect(screen.getByText(/Directions didn’t open/)).toBeOnTheScreen();
});

test('a cluster splits into its pins when pressed', async () => {
  await openWithToilets([STATION, createToilet('Kiosk', 320), PARK]);

  await press('Group of 2 toilets. Zooms in');

  expect(
    screen.getByLabelText('Kiosk pin. Opens directions'),
  ).toBeOnTheScreen();
});

test('a selected row gets its own pin inside a cluster', async () => {
  await openWithToilets([STATION, createToilet('Kiosk', 260)]);

  await press('Kiosk, 260 m · 4 min walk');

  expect(
    screen.getByLabelText('Kiosk pin. Opens directions'),
  ).toBeOnTheScreen();
});

test('offers a search only after the map is panned', async () => {
  await openWithToilets([STATION, createToilet('Umeda', 100, {}, OSAKA)]);
  expect(screen.queryByText('Search this area')).toBeNull();

  await panMap(OSAKA);
  await press('Search this area');

  expect(getListedNames()).toEqual(['Umeda']);
});

test('a filter keeps only the toilets that are known to match', async () => {
  await openWithToilets([PARK, STATION]);

  await press('Accessible only');

  expect(getListedNames()).toEqual(['Station']);
});

test('a filter with no match can be cleared', async () => {
  await openWithToilets([PARK]);
  await press('Free only');

  await press('Show all');

  expect(getListedNames()).toEqual(['Park']);
});

test('offers a wider search when none is nearby', async () => {
  await openWithToilets([createToilet('Harbour', 8000)]);
  expect(screen.getByText('None found within 2 km')).toBeOnTheScreen();

  await press('Search within 10 km');

  expect(getListedNames()).toEqual(['Harbour']);
});

test('without a map, a row opens directions', async () => {
  const { linking } = await openWithToilets([PARK], { MapView: null });

  await press('Park, 900 m · 14 min walk, Approximate');

  expect(linking.openedUrls).toHaveLength(1);
});
