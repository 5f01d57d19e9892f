import { fireEvent, screen } from '@testing-library/react-native';
import { toRegion } from '../../../services/toilets/geometry';
import { TOKYO_STATION } from '../../fakes/toilets/createFakeLocation';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { press, renderApp, waitUntilIdle } from '../../helpers/renderApp';

const METRES_PER_DEGREE = 111195;

export const OSAKA = { lat: 34.702, lon: 135.496 };

/** Returns a toilet `distance` metres north of `origin`. */
export const createToilet = (
  name,
  distance,
  attributes,
  origin = TOKYO_STATION,
) => ({
  id: `node/${name}`,
  lat: origin.lat + distance / METRES_PER_DEGREE,
  lon: origin.lon,
  name,
  accessible: null,
  fee: null,
  openingHours: null,
  approximate: false,
  ...attributes,
});

export const createToiletPlatform = async (toilets, options) => {
  const platform = await createTestPlatform(options);
  platform.http.server.setPlaces(toilets);
  return platform;
};

export const openToiletsScreen = async platform => {
  await renderApp(platform);
  await press('Toilets nearby');
};

export const panMap = async center => {
  fireEvent(
    screen.getByTestId('map'),
    'regionChange',
    toRegion({ ...center, radius: 500 }),
  );
  await waitUntilIdle();
};

/** Returns the names in the list, in order. */
export const getListedNames = () =>
  screen
    .queryAllByLabelText(/^Directions to/)
    .map(button => button.props.accessibilityLabel.match(/to (.*?), /)[1]);

export const getToiletRequests = ({ http }) =>
  http.requests.filter(({ path }) => path === '/toilets');
