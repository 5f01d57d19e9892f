import { getButton, pressButton, restartApp } from '../helpers/app';
import { callStandIn, mockApiResponse } from '../helpers/standIns';

const NAMES = [
  'Marunouchi underground shopping concourse, north exit, lower level',
  null,
  'Station WC',
];

const MANY_TOILETS = Array.from({ length: 40 }, (_, index) => ({
  id: `t${index}`,
  lat: 35.6812 + Math.sin(index * 2.4) * (index + 2) * 0.00012,
  lon: 139.7671 + Math.cos(index * 2.4) * (index + 2) * 0.00015,
  name: NAMES[index % NAMES.length],
  accessible: index % 2 === 0,
  fee: index % 4 === 0,
  openingHours: index % 3 === 0 ? 'Mo-Fr 06:00-23:00; Sa,Su 08:00-20:00' : null,
  approximate: false,
}));

const createState = (name, expectedText, prepare) => ({
  name,
  steps: async page => {
    await prepare(page);
    await pressButton(page, 'Toilets nearby');
    await page.getByText(expectedText).first().waitFor();
  },
});

const setOffline = page => callStandIn(page, 'network', 'setOnline', false);

export const states = [
  createState('many', 'Station WC', page =>
    mockApiResponse(page, '/toilets', { json: MANY_TOILETS }),
  ),
  createState('none', /^None found/, page =>
    mockApiResponse(page, '/toilets', { json: [] }),
  ),
  createState('failed', /couldn’t be loaded/, page =>
    mockApiResponse(page, '/toilets', { status: 500 }),
  ),
  createState('denied', 'Location access is off', page =>
    callStandIn(page, 'location', 'setState', { status: 'denied' }),
  ),
  createState('offline', /no toilets cached/, setOffline),
  createState('offline-cached', /Showing your last search/, async page => {
    await pressButton(page, 'Toilets nearby');
    await getButton(page, /^Directions to/)
      .first()
      .waitFor();
    await restartApp(page);
    await setOffline(page);
  }),
];
