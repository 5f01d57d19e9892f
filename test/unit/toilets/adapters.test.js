import Geolocation from '@react-native-community/geolocation';
import { act, render, screen } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { createToiletsAdapters } from '../../../platform/toilets';

const mockAnimateToRegion = jest.fn();
const mockOnMapsLoad = jest.fn();

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const MapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  };
  mockOnMapsLoad();
  return { __esModule: true, default: MapView, Marker: View };
});

const FOUND = { status: 'found', position: { lat: 1, lon: 2 } };

const getPosition = (canPrompt = true) =>
  createToiletsAdapters().location.getPosition({ canPrompt });

const failOnce = code =>
  Geolocation.getCurrentPosition.mockImplementationOnce((_, reject) =>
    reject({ code }),
  );

const simulateAndroid = isGranted => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
};

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation(resolve =>
    resolve({ coords: { latitude: 1, longitude: 2 } }),
  );
});

afterEach(() => jest.restoreAllMocks());

test('the map library loads on first render and moves once it is ready', () => {
  const { MapView } = createToiletsAdapters();
  expect(mockOnMapsLoad).not.toHaveBeenCalled();

  render(
    <MapView
      targetRegion={{ lat: 1, lon: 2, latSpan: 3, lonSpan: 4 }}
      markers={[]}
    />,
  );
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  act(screen.getByTestId('map').props.onMapReady);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(
    { latitude: 1, longitude: 2, latitudeDelta: 3, longitudeDelta: 4 },
    0,
  );
});

test('asks for when-in-use access only', async () => {
  expect(await getPosition()).toEqual(FOUND);
  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    }),
  );
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
])('iOS error %d gives the status %s', async (code, status) => {
  failOnce(code);

  expect(await getPosition()).toEqual({ status });
});

test('falls back to GPS after a timeout', async () => {
  failOnce(3);

  expect(await getPosition()).toEqual(FOUND);
  expect(
    Geolocation.getCurrentPosition.mock.lastCall[2].enableHighAccuracy,
  ).toBe(true);
});

test.each([
  { isGranted: false, canPrompt: true, status: 'denied', promptCount: 1 },
  { isGranted: false, canPrompt: false, status: 'denied', promptCount: 0 },
  { isGranted: true, canPrompt: true, status: 'found', promptCount: 0 },
])(
  'Android permission: %j',
  async ({ isGranted, canPrompt, status, promptCount }) => {
    simulateAndroid(isGranted);

    expect((await getPosition(canPrompt)).status).toBe(status);
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(
      promptCount,
    );
  },
);

test('Android without a location provider has its services off', async () => {
  simulateAndroid(true);
  failOnce(2);

  expect(await getPosition()).toEqual({ status: 'servicesOff' });
});

test('Android has a map only with an API key', () => {
  simulateAndroid(true);

  expect(createToiletsAdapters({ androidMapsApiKey: null }).MapView).toBeNull();
  expect(
    createToiletsAdapters({ androidMapsApiKey: 'key' }).MapView,
  ).not.toBeNull();
});
